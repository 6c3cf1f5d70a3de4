import { createSelector } from '@reduxjs/toolkit';
import type { ProfileChanges } from '@wellmet/contract/accounts';
import { editProfile } from '../writes/accounts';

export const selectWaitingProfileChanges = createSelector(
  editProfile.selectWaiting,
  (edits): ProfileChanges => Object.assign({}, ...edits),
);
