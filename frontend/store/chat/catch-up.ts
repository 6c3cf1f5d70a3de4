import type { Thread } from '@wellmet/contract/channels';
import { chatApi } from '../api/chat';
import { asFailure, isPassing, type ApiFailure } from '../api/failure';
import { through } from '../api/through';
import type { AppThunk } from '../types';
import type { History } from './history';
import { olderPageReceived, pageReceived, selectHistory } from './slice';

const fetchPage = through(chatApi.endpoints.messages);

/** Adds what was missed. Gives false if it is over a page, or if what is held has changed. */
function fetchMissed(threadId: string, held: History): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const after = held.throughSeq;
    const page = await dispatch(fetchPage({ threadId, after }));
    if (page.nextCursor !== null || page.revision !== held.revision) return false;
    dispatch(pageReceived({ threadId, page, after }));
    return true;
  };
}

/** Fetches as many as are held, so that someone who has scrolled far back keeps their place. */
function fetchAfresh(threadId: string, held: History): AppThunk<Promise<void>> {
  return async (dispatch) => {
    let page = await dispatch(fetchPage({ threadId }));
    while (page.nextCursor !== null && page.items.length < held.messages.length) {
      const older = await dispatch(fetchPage({ threadId, before: page.items.at(-1)?.seq }));
      page = { ...page, items: [...page.items, ...older.items], nextCursor: older.nextCursor };
    }
    dispatch(pageReceived({ threadId, page, after: 0 }));
  };
}

/** Brings one thread's messages up to date. Gives the failure, if there is one. */
export function catchUp(threadId: string): AppThunk<Promise<ApiFailure | undefined>> {
  return (dispatch, getState, { turns }) =>
    turns.take(`messages/${threadId}`, async () => {
      const held = selectHistory(getState(), threadId);
      if (!held) return undefined;
      try {
        const isCaughtUp = held.revision !== null && (await dispatch(fetchMissed(threadId, held)));
        if (!isCaughtUp) await dispatch(fetchAfresh(threadId, held));
        return undefined;
      } catch (error) {
        return asFailure(error);
      }
    });
}

export function fetchOlder(threadId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const before = selectHistory(getState(), threadId)?.messages[0]?.seq;
    if (before === undefined) return;
    const page = await dispatch(fetchPage({ threadId, before }));
    dispatch(olderPageReceived({ threadId, page, before }));
  };
}

/** Reading is not unsent work, so it stays out of the outbox. If this fails, a sync tries again. */
export function reportReading({ id, readSeq }: Thread): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const seq = selectHistory(getState(), id)?.readSeq ?? 0;
    if (seq <= readSeq) return;
    await dispatch(chatApi.endpoints.markRead.initiate({ threadId: id, seq }, { track: false }));
  };
}

function isBehind({ revision, throughSeq }: History, thread: Thread): boolean {
  return revision === null || revision < thread.revision || throughSeq < thread.lastSeq;
}

/** One thread at a time, so that a first sync with many threads leaves room for other calls. */
export function catchUpWith(threads: Thread[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const thread of threads) {
      const held = selectHistory(getState(), thread.id);
      const failure = held && isBehind(held, thread) && (await dispatch(catchUp(thread.id)));
      if (failure && isPassing(failure)) return;
      await dispatch(reportReading(thread));
    }
  };
}
