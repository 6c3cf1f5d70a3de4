import type { Thread } from '@wellmet/contract/channels';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ApiFailure } from '@/store/api/failure';
import { catchUp, reportReading } from '@/store/chat/catch-up';
import { NO_HISTORY } from '@/store/chat/history';
import { selectHistory, threadClosed, threadOpened, threadRead } from '@/store/chat/slice';
import { useIsInFront } from './use-is-in-front';
import type { Source } from './use-saved-copy';
import { useAppDispatch, useAppSelector } from './use-store';

/** Catches up with a thread that is on the screen, and marks what arrives in it as read. */
export function useOpenThread(thread: Thread): Source & { hasOlder: boolean } {
  const { id } = thread;
  const dispatch = useAppDispatch();
  const held = useAppSelector((state) => selectHistory(state, id)) ?? NO_HISTORY;
  const isInFront = useIsInFront();
  const [failure, setFailure] = useState<ApiFailure>();

  useEffect(() => {
    dispatch(threadOpened(id));
    void dispatch(catchUp(id)).then(setFailure);
    return () => void dispatch(threadClosed(id));
  }, [dispatch, id]);

  useEffect(() => {
    if (isInFront) dispatch(threadRead(id));
  }, [dispatch, id, isInFront, held.throughSeq]);

  // Told once on looking away, or each post in a channel would cost a call from every reader.
  const tellServer = useEffectEvent(() => void dispatch(reportReading(thread)));
  useEffect(() => {
    if (isInFront) return () => tellServer();
  }, [isInFront]);

  return {
    isLoaded: held.revision !== null,
    hasOlder: held.hasOlder,
    failure,
    refresh: () => dispatch(catchUp(id)).then(setFailure),
  };
}
