import type { Message } from '@wellmet/contract/chat';
import type { AppSocket } from '@/services/socket';
import { savedThreads, selectThread } from '../saved/threads';
import type { AppThunk } from '../types';
import { catchUp } from './catch-up';
import { hasGap } from './history';
import { messageArrived, selectHistories } from './slice';

// Two messages can swap places on their way, so a gap gets a moment to close by itself.
const GAP_PATIENCE_MS = 500;

/** Saves messages as they arrive. Gives the function that stops listening. */
export function listenForMessages(socket: AppSocket): AppThunk<() => void> {
  return (dispatch, getState) => {
    let gapTimer: ReturnType<typeof setTimeout> | undefined;

    function fillGaps(): void {
      gapTimer = undefined;
      for (const [threadId, held] of Object.entries(selectHistories(getState()))) {
        if (hasGap(held)) void dispatch(catchUp(threadId));
      }
    }

    function receive(message: Message): void {
      if (!selectThread(getState(), message.threadId)) void dispatch(savedThreads.refresh());
      dispatch(messageArrived(message));
      gapTimer ??= setTimeout(fillGaps, GAP_PATIENCE_MS);
    }

    socket.on('message:new', receive);
    return () => {
      socket.off('message:new', receive);
      clearTimeout(gapTimer);
    };
  };
}
