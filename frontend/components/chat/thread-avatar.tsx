import type { Thread } from '@wellmet/contract/channels';
import type { ReactNode } from 'react';
import { ChannelAvatar } from '@/components/channels/channel-avatar';
import { PersonAvatar } from '@/components/people/person-avatar';
import type { AvatarProps } from '@/components/ui/avatar';

interface Props extends Pick<AvatarProps, 'size' | 'tone'> {
  thread: Thread;
}

export function ThreadAvatar({ thread, size, tone }: Props): ReactNode {
  if (thread.type === 'channel') return <ChannelAvatar size={size} archived={thread.archived} />;
  return <PersonAvatar person={thread.person} size={size} tone={thread.person ? tone : 'sand'} />;
}
