import { asFailure, isPassing } from '../api/failure';
import { writeOfKind } from '../features';
import { selectHasNetwork } from '../reachability';
import { selectToken } from '../sign-in';
import { showToast } from '../toast';
import type { AppThunk, RootState } from '../types';
import { selectUnsent, writesFailed, writesPostponed, writesSent, type OutboxItem } from './slice';
import { LANES, type Lane } from './write';

export function selectWaitingIn(state: RootState, lane: Lane): OutboxItem[] {
  return selectUnsent(state).filter(
    ({ kind, failure }) => !failure && writeOfKind(kind).lane === lane,
  );
}

/** The first item, and those right behind it that can travel with it. */
function firstBatchOf(waiting: OutboxItem[], kind: string): OutboxItem[] {
  const otherKindAt = waiting.findIndex((item) => item.kind !== kind);
  const run = otherKindAt === -1 ? waiting : waiting.slice(0, otherKindAt);
  return run.slice(0, writeOfKind(kind).countBatch(run.map(({ input }) => input)));
}

/** Sends what is first in a lane, and says whether to go on to the next. */
function sendNext(lane: Lane): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    const waiting = selectWaitingIn(getState(), lane);
    if (!waiting[0] || !selectHasNetwork(getState())) return false;

    const { kind, retries } = waiting[0];
    const write = writeOfKind(kind);
    const batch = firstBatchOf(waiting, kind);
    const ids = batch.map(({ id }) => id);
    const isSameSignIn = (): boolean => selectToken(getState()) === token;

    try {
      const results = await dispatch(write.sendBatch(batch.map(({ input }) => input)));
      if (!isSameSignIn()) return false;
      const sent = batch.map(({ id, input }, index) => ({ id, input, result: results[index] }));
      dispatch(writesSent({ kind, sent }));
      return true;
    } catch (error) {
      // Neither an ended sign-in nor a lost network is the item's fault, so no retry is spent.
      if (!isSameSignIn() || !selectHasNetwork(getState())) return false;

      const failure = asFailure(error);
      if (failure.status === 401) return false;
      if (isPassing(failure) && retries < write.maxRetries) {
        dispatch(writesPostponed({ kind, ids }));
        return false;
      }
      dispatch(writesFailed({ ids, failure: failure.message }));
      dispatch(showToast({ message: failure.message }));
      return true;
    }
  };
}

export function drainLane(lane: Lane): AppThunk<Promise<void>> {
  return (dispatch, _getState, { turns, saveNow }) =>
    turns.take(`outbox/${lane}`, async () => {
      do {
        await saveNow();
      } while (await dispatch(sendNext(lane)));
    });
}

export function drainOutbox(): AppThunk<Promise<unknown>> {
  return (dispatch) => Promise.all(LANES.map((lane) => dispatch(drainLane(lane))));
}
