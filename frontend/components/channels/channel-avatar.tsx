import type { ReactNode } from 'react';
import { Avatar, type AvatarProps } from '@/components/ui/avatar';

interface Props extends Pick<AvatarProps, 'size'> {
  archived?: boolean;
}

export function ChannelAvatar({ archived, size }: Props): ReactNode {
  return <Avatar name="#" size={size} tone={archived ? 'sand' : 'blush'} />;
}
