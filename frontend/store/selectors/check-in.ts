import { createSelector } from '@reduxjs/toolkit';
import { byBadgeHash, filterPeople, withOwnScans, type DoorScan } from '../check-in/door-list';
import type { RosterBase, RosterChanges } from '../check-in/saved-roster';
import type { ScanLog } from '../check-in/scan-log';
import { selectOpenEditionId } from '../choices';
import type { RootState } from '../types';
import { recordScan, undoScan } from '../writes/check-in';

const EMPTY_LOG: ScanLog = { accepted: [], undone: [], refused: [] };

export function selectScanLog(state: RootState): ScanLog {
  return state.scanLog.entries[selectOpenEditionId(state) ?? ''] ?? EMPTY_LOG;
}

export function selectRosterBase(state: RootState): RosterBase | undefined {
  return state.rosterBase.entries[selectOpenEditionId(state) ?? ''];
}

export function selectRosterChanges(state: RootState): RosterChanges | undefined {
  const changes = state.rosterChanges.entries[selectOpenEditionId(state) ?? ''];
  return changes?.baseVersion === selectRosterBase(state)?.version ? changes : undefined;
}

const selectSavedPeople = createSelector(
  (state: RootState) => selectRosterBase(state)?.people,
  byBadgeHash,
);

export const selectDoorList = createSelector(
  selectSavedPeople,
  (state: RootState) => selectRosterChanges(state)?.people,
  selectScanLog,
  recordScan.selectWaiting,
  undoScan.selectWaiting,
  (saved, changed, log, waitingScans: DoorScan[], waitingUndos: DoorScan[]) =>
    withOwnScans(
      { saved, newer: byBadgeHash(changed) },
      [...log.accepted, ...waitingScans],
      [...log.undone, ...waitingUndos],
    ),
);

const selectPlace = (_state: RootState, place: string): string => place;

const selectSavedCount = createSelector(
  selectSavedPeople,
  selectPlace,
  (saved, place) => [...saved.values()].filter(({ checkIns }) => checkIns[place]).length,
);

/** The saved people are counted once. After a scan only the newer ones are. */
export const selectDoorCount = createSelector(
  selectDoorList,
  selectSavedCount,
  selectPlace,
  ({ saved, newer }, savedCount, place) => {
    const count = { registered: saved.size, checkedIn: savedCount };
    for (const [badgeHash, person] of newer) {
      const before = saved.get(badgeHash);
      if (!before) count.registered += 1;
      if (before?.checkIns[place]) count.checkedIn -= 1;
      if (person.checkIns[place]) count.checkedIn += 1;
    }
    return count;
  },
);

export const selectAllowedCount = createSelector(
  selectDoorList,
  selectPlace,
  (list, sessionId) =>
    filterPeople(list, ({ allowedSessionIds }) => allowedSessionIds.includes(sessionId)).length,
);
