import type { Thread } from '@wellmet/contract/channels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinPrompt } from '@/components/channels/join-chip';
import { Notice } from '@/components/ui/notice';
import { Composer } from './composer';
import { whyReadOnly } from './wording';

/** The composer, or the reason that there is none. */
export function ThreadFooter({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const reason = whyReadOnly(thread);

  if (reason) {
    return <Notice tone="sand" icon="lock-closed-outline" text={t(`chat.readOnly.${reason}`)} />;
  }
  return (
    <>
      {thread.type === 'channel' && !thread.joined && <JoinPrompt channel={thread} />}
      <Composer thread={thread} />
    </>
  );
}
