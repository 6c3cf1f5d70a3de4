import type { Channel, Thread } from '@wellmet/contract/channels';
import type { List } from '@wellmet/contract/fields';
import { chatApi } from '../api/chat';
import { catchUpWith } from '../chat/catch-up';
import { threadsListed } from '../chat/slice';
import type { AppThunk, RootState } from '../types';
import { createChannel, editChannel, setJoined } from '../writes/channels';
import { after, savedCopy } from './copy';
import { withItem } from './lists';

function withChannel({ items }: List<Thread>, { result }: { result: Channel }): List<Thread> {
  return { items: withItem(items, result) };
}

function fetchChangedMessages(): AppThunk {
  return (dispatch, getState, { turns }) => {
    const threads = (): Thread[] => savedThreads.select(getState())?.items ?? [];
    dispatch(threadsListed(threads()));
    void turns.take('messages', () => dispatch(catchUpWith(threads())));
  };
}

/** Every thread that the user can read. */
export const savedThreads = savedCopy<List<Thread>>({
  name: 'threads',
  endpoint: chatApi.endpoints.threads,
  scope: 'account',
  syncedAs: 'threads',
  storage: 'large',
  refreshOn: ['inbox', 'channels', 'contacts', 'editions'],
  afterRefresh: fetchChangedMessages,
  updates: [
    after(createChannel, withChannel),
    after(editChannel, withChannel),
    after(setJoined, withChannel),
  ],
});

export function selectThread(state: RootState, threadId: string): Thread | undefined {
  return savedThreads.select(state)?.items.find(({ id }) => id === threadId);
}
