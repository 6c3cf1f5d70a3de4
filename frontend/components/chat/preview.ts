import type { Thread } from '@wellmet/contract/channels';
import type { Message } from '@wellmet/contract/chat';
import { t } from 'i18next';
import { shortNameOf } from '@/locales/phrases';
import { selectDraft } from '@/store/chat/drafts';
import { selectMyId } from '@/store/sign-in';
import type { RootState } from '@/store/types';
import { sendMessage } from '@/store/writes/chat';
import { whyReadOnly } from './wording';

const inOneLine = (text: string): string => text.replace(/\s+/g, ' ');

function labelled(name: string, text: string): string {
  return t('chat.preview', { name, text: inOneLine(text) });
}

/** The line under a thread's name: what is still to be sent, or else its last message. */
export function selectPreview(state: RootState, thread: Thread, last: Message | null): string {
  const draft = selectDraft(state, thread.id).trim();
  if (draft && !whyReadOnly(thread)) return labelled(t('chat.draft'), draft);

  const outbox = sendMessage.selectItems(state);
  const unsent = outbox.filter(({ input }) => input.threadId === thread.id).at(-1);
  if (unsent) {
    return labelled(t(unsent.failure ? 'chat.notSent' : 'chat.pending'), unsent.input.body);
  }

  const isDirect = thread.type === 'direct';
  if (!last) return t(isDirect && thread.connectedAt ? 'chat.sayHello' : 'chat.noMessages');
  if (last.senderId === selectMyId(state)) return labelled(t('chat.you'), last.body);
  if (isDirect) return inOneLine(last.body);
  return labelled(last.sender ? shortNameOf(last.sender) : t('chat.deletedUser'), last.body);
}
