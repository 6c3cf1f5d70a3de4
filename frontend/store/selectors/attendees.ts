import { createSelector } from '@reduxjs/toolkit';
import { assignRole, removeAttendee } from '../writes/attendees';
import { recordScan } from '../writes/check-in';

export const selectIdsWithWaitingChanges = createSelector(
  assignRole.selectWaiting,
  removeAttendee.selectWaiting,
  recordScan.selectWaiting,
  (roles, removals, scans) =>
    new Set(
      [...roles, ...removals, ...scans.map(({ scan }) => scan)].map(({ attendeeId }) => attendeeId),
    ),
);
