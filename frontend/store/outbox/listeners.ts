import { isAnyOf } from '@reduxjs/toolkit';
import { writeOfKind } from '../features';
import type { StartListening } from '../sync/listeners';
import { drainLane, drainOutbox, selectWaitingIn } from './drain';
import { writeDiscarded, writeQueued, writesRetried, writesPostponed } from './slice';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

/** Sends the outbox whenever there is a reason to try. */
export function listenToOutbox(startListening: StartListening): void {
  startListening({
    actionCreator: writeQueued,
    async effect({ payload }, { dispatch, getState }) {
      const { lane } = writeOfKind(payload.kind);
      // A lane that is pausing between retries keeps its pace, however much joins it.
      const isPausing = Boolean(selectWaitingIn(getState(), lane)[0]?.retries);
      if (!isPausing) await dispatch(drainLane(lane));
    },
  });

  startListening({
    actionCreator: writesPostponed,
    async effect({ payload }, { dispatch, getState, delay }) {
      const { lane } = writeOfKind(payload.kind);
      const [first] = selectWaitingIn(getState(), lane);
      const retries = first?.retries ?? 0;
      await delay(Math.min(FIRST_PAUSE_MS * 2 ** (retries - 1), LONGEST_PAUSE_MS));

      // A sync may have tried meanwhile, and then a newer pause is running.
      const [firstNow] = selectWaitingIn(getState(), lane);
      if (firstNow === first || !firstNow?.retries) await dispatch(drainLane(lane));
    },
  });

  startListening({
    matcher: isAnyOf(writesRetried, writeDiscarded),
    async effect(_action, { dispatch }) {
      await dispatch(drainOutbox());
    },
  });
}
