import { createSelector } from '@reduxjs/toolkit';
import type { Channel, Thread } from '@wellmet/contract/channels';
import type { Message } from '@wellmet/contract/chat';
import type { Contact } from '@wellmet/contract/contacts';
import { NO_HISTORY, type History } from '../chat/history';
import { selectHistories } from '../chat/slice';
import { selectOpenEditionId } from '../choices';
import { savedContacts } from '../saved/contacts';
import { savedThreads } from '../saved/threads';
import { selectMyId } from '../sign-in';
import type { RootState } from '../types';

/** A thread as the server last listed it, with what has arrived and been read since. */
export interface Conversation {
  thread: Thread;
  lastMessage: Message | null;
  unread: number;
}

const selectSavedThreads = (state: RootState): Thread[] | undefined =>
  savedThreads.select(state)?.items;

/** The open edition's channels, the archived ones last. */
export const selectChannels = createSelector(
  selectSavedThreads,
  selectOpenEditionId,
  (threads, editionId): Channel[] =>
    (threads ?? [])
      .filter((thread) => thread.type === 'channel')
      .filter((channel) => channel.editionId === editionId)
      .sort((first, second) => Number(first.archived) - Number(second.archived)),
);

function countUnread(thread: Thread, held: History, myId?: string): number {
  const hasReadMore = held.readSeq > thread.readSeq;
  const counted = hasReadMore
    ? { throughSeq: held.readSeq, unread: 0 }
    : { throughSeq: thread.lastSeq, unread: thread.unread };

  const since = held.messages.filter(
    ({ seq, senderId, removed }) => seq > counted.throughSeq && senderId !== myId && !removed,
  );
  const [oldest] = held.messages;
  const noLongerHeld = oldest && held.hasOlder ? oldest.seq - 1 - counted.throughSeq : 0;
  return counted.unread + since.length + Math.max(0, noLongerHeld);
}

export function lastMessageOf(thread: Thread, held?: History): Message | null {
  const newest = held?.messages.at(-1);
  return newest && newest.seq > thread.lastSeq ? newest : thread.lastMessage;
}

function activeAt({ thread, lastMessage }: Conversation): number {
  const instant = lastMessage?.sentAt ?? (thread.type === 'direct' && thread.connectedAt);
  return instant ? Date.parse(instant) : 0;
}

/** Every direct thread and the open edition's joined channels, the latest first. */
export const selectConversations = createSelector(
  selectSavedThreads,
  selectChannels,
  selectHistories,
  selectMyId,
  (threads, channels, histories, myId): Conversation[] => {
    const direct = threads?.filter(({ type }) => type === 'direct') ?? [];
    return [...channels.filter(({ joined }) => joined), ...direct]
      .map((thread) => {
        const held = histories[thread.id] ?? NO_HISTORY;
        const unread = countUnread(thread, held, myId);
        return { thread, lastMessage: lastMessageOf(thread, held), unread };
      })
      .sort((first, second) => activeAt(second) - activeAt(first));
  },
);

export const selectUnreadCount = createSelector(selectConversations, (conversations) =>
  conversations.reduce((total, { unread }) => total + unread, 0),
);

export function selectContactOfThread(state: RootState, threadId: string): Contact | undefined {
  const contacts = savedContacts.select(state)?.items;
  return contacts?.find((contact) => contact.threadId === threadId && !contact.ended);
}
