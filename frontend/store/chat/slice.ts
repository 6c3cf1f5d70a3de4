import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { Thread } from '@wellmet/contract/channels';
import type { Message, MessagePage } from '@wellmet/contract/chat';
import { signedOut } from '../sign-in';
import type { RootState } from '../types';
import {
  NO_HISTORY,
  trimmed,
  withLiveMessage,
  withOlderPage,
  withPage,
  type History,
} from './history';

export interface MessagesState {
  byThread: Record<string, History>;
  /** The threads that have a screen open. Only they keep more than their last 50 messages. */
  openIds: string[];
}

type ThreadAction<Payload> = PayloadAction<{ threadId: string } & Payload>;

const initialState: MessagesState = { byThread: {}, openIds: [] };

/** Does nothing for a thread that the phone does not follow. */
function update(state: MessagesState, threadId: string, change: (held: History) => History): void {
  const held = state.byThread[threadId];
  if (!held) return;
  const changed = change(current(held));
  state.byThread[threadId] = state.openIds.includes(threadId) ? changed : trimmed(changed);
}

export const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    /** Follows each thread in Inbox, and erases those that can no longer be read. */
    threadsListed(state, { payload: threads }: PayloadAction<Thread[]>) {
      const listedIds = new Set(threads.map(({ id }) => id));
      for (const id of Object.keys(state.byThread)) {
        if (!listedIds.has(id)) delete state.byThread[id];
      }
      for (const thread of threads) {
        if (thread.type === 'channel' && !thread.joined) continue;
        // An empty thread needs no first download.
        const revision = thread.lastSeq === 0 ? thread.revision : null;
        state.byThread[thread.id] ??= { ...NO_HISTORY, revision };
      }
    },
    threadOpened(state, { payload: threadId }: PayloadAction<string>) {
      state.openIds.push(threadId);
      state.byThread[threadId] ??= NO_HISTORY;
    },
    threadClosed(state, { payload: threadId }: PayloadAction<string>) {
      // The same thread can be open twice, with a person's screen in between.
      const closed = state.openIds.indexOf(threadId);
      state.openIds = state.openIds.filter((_id, index) => index !== closed);
      update(state, threadId, trimmed);
    },
    threadRead(state, { payload: threadId }: PayloadAction<string>) {
      const held = state.byThread[threadId];
      if (held) held.readSeq = held.throughSeq;
    },
    messageArrived(state, { payload: message }: PayloadAction<Message>) {
      update(state, message.threadId, (held) => withLiveMessage(held, message));
    },
    pageReceived(state, { payload }: ThreadAction<{ page: MessagePage; after: number }>) {
      update(state, payload.threadId, (held) => withPage(held, payload.page, payload.after));
    },
    olderPageReceived(state, { payload }: ThreadAction<{ page: MessagePage; before: number }>) {
      update(state, payload.threadId, (held) => withOlderPage(held, payload.page, payload.before));
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const {
  threadsListed,
  threadOpened,
  threadClosed,
  threadRead,
  messageArrived,
  pageReceived,
  olderPageReceived,
} = messagesSlice.actions;

export const selectHistories = (state: RootState): Record<string, History> =>
  state.messages.byThread;

export const selectHistory = (state: RootState, threadId: string): History | undefined =>
  selectHistories(state)[threadId];
