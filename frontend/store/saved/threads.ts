import type { Channel, Thread } from '@wellmet/contract/channels';
import type { List } from '@wellmet/contract/fields';
import { chatApi } from '../api/chat';
import { catchUpWith } from '../chat/catch-up';
import { threadsListed } from '../chat/slice';
import type { RootState } from '../types';
import { createChannel, editChannel, setJoined } from '../writes/channels';
import { after, savedCopy, type SavedCopy } from './copy';
import { withItem } from './lists';

function withChannel({ items }: List<Thread>, { result }: { result: Channel }): List<Thread> {
  return { items: withItem(items, result) };
}

const list = savedCopy<List<Thread>>({
  name: 'threads',
  endpoint: chatApi.endpoints.threads,
  scope: 'account',
  syncedAs: 'threads',
  storage: 'large',
  refreshOn: ['inbox', 'channels', 'contacts', 'editions'],
  updates: [
    after(createChannel, withChannel),
    after(editChannel, withChannel),
    after(setJoined, withChannel),
  ],
});

/** Every thread that the user can read. A refresh goes on to fetch the messages that changed. */
export const savedThreads: SavedCopy<List<Thread>> = {
  ...list,
  refresh:
    () =>
    async (dispatch, getState, { turns }) => {
      const failure = await dispatch(list.refresh());
      if (failure) return failure;

      const threads = (): Thread[] => list.select(getState())?.items ?? [];
      dispatch(threadsListed(threads()));
      void turns.take('messages', () => dispatch(catchUpWith(threads())));
      return undefined;
    },
};

export function selectThread(state: RootState, threadId: string): Thread | undefined {
  return list.select(state)?.items.find(({ id }) => id === threadId);
}
