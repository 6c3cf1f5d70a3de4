import { createAction } from '@reduxjs/toolkit';
import { isAccepted, type ScanResult } from '@wellmet/contract/check-in';
import { writesSent } from '../outbox/slice';
import { recordScan, undoScan } from '../writes/check-in';
import type { DoorScan } from './door-list';
import { organizerReducer, type ByEdition } from './organizer-reducer';

export interface JudgedScan extends DoorScan {
  result: ScanResult;
}

/** What became of this phone's scans once the server had them. */
export interface ScanLog {
  /** These two are kept only until the roster has caught up with them. */
  accepted: DoorScan[];
  undone: DoorScan[];
  /** People who were let in offline, and whom the server then refused. */
  refused: JudgedScan[];
}

export const scanAccepted = createAction<DoorScan>('scanAccepted');

export const refusalsCleared = createAction<string>('refusalsCleared');

/** Says how many of each list, counted from the oldest, the roster now shows. */
export const rosterCaughtUp = createAction<{ editionId: string; accepted: number; undone: number }>(
  'rosterCaughtUp',
);

function logOf({ entries }: ByEdition<ScanLog>, editionId: string): ScanLog {
  return (entries[editionId] ??= { accepted: [], undone: [], refused: [] });
}

export const scanLogReducer = organizerReducer<ScanLog>((builder) =>
  builder
    .addCase(scanAccepted, (state, { payload }) => {
      logOf(state, payload.editionId).accepted.push(payload);
    })
    .addCase(writesSent, (state, action) => {
      for (const { input, result } of recordScan.sentIn(action)) {
        const log = logOf(state, input.editionId);
        if (isAccepted(result.verdict)) log.accepted.push(input);
        else log.refused.push({ ...input, name: result.attendee?.name ?? input.name, result });
      }
      for (const { input } of undoScan.sentIn(action)) {
        const log = logOf(state, input.editionId);
        log.undone.push(input);
        log.refused = log.refused.filter(({ scan }) => scan.id !== input.scan.id);
      }
    })
    .addCase(rosterCaughtUp, (state, { payload }) => {
      const log = logOf(state, payload.editionId);
      log.accepted.splice(0, payload.accepted);
      log.undone.splice(0, payload.undone);
    })
    .addCase(refusalsCleared, (state, { payload: editionId }) => {
      logOf(state, editionId).refused = [];
    }),
);
