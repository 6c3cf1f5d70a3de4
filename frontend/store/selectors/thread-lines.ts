import { createSelector } from '@reduxjs/toolkit';
import type { Message, NewMessage } from '@wellmet/contract/chat';
import { selectHistory } from '../chat/slice';
import type { OutboxItem } from '../outbox/slice';
import type { RootState } from '../types';
import { removeMessage } from '../writes/channels';
import { sendMessage } from '../writes/chat';

export type ThreadLine =
  | { kind: 'stored'; key: string; message: Message; previous?: Message }
  | { kind: 'unsent'; key: string; item: OutboxItem<NewMessage> };

/** A thread's messages, oldest first, followed by those that are still in the outbox. */
export const selectThreadLines = createSelector(
  (state: RootState, threadId: string) => selectHistory(state, threadId)?.messages,
  sendMessage.selectItems,
  (_state: RootState, threadId: string) => threadId,
  (held, outbox, threadId): ThreadLine[] => {
    const messages = held ?? [];
    // A message whose acknowledgement was lost is both stored and still in the outbox.
    const storedIds = new Set(messages.map(({ clientId }) => clientId));
    const unsent = outbox.filter(
      ({ input }) => input.threadId === threadId && !storedIds.has(input.clientId),
    );
    return [
      ...messages.map((message, index): ThreadLine => {
        return { kind: 'stored', key: message.id, message, previous: messages[index - 1] };
      }),
      ...unsent.map((item): ThreadLine => ({ kind: 'unsent', key: item.id, item })),
    ];
  },
);

export function selectIsBeingRemoved(state: RootState, id: string): boolean {
  return removeMessage.selectWaiting(state).some(({ messageId }) => messageId === id);
}
