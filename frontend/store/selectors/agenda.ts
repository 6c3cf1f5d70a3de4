import { createSelector } from '@reduxjs/toolkit';
import { savedAgenda, savedSchedule, withScheduleChange } from '../saved/agenda';
import type { RootState } from '../types';
import { changeSchedule } from '../writes/agenda';
import { buildTimetable, type Timetable } from './timetable';

export const NO_TIMETABLE: Timetable = { slots: [], days: [], tracks: [] };

export const selectTimetable = createSelector(
  (state: RootState) => savedAgenda.select(state),
  (agenda) => (agenda ? buildTimetable(agenda) : NO_TIMETABLE),
);

/** The sessions in "My schedule", with unsent changes laid over the saved ones. */
export const selectScheduledIds = createSelector(
  (state: RootState) => savedSchedule.select(state),
  changeSchedule.selectWaiting,
  (saved, changes) => new Set(changes.reduce(withScheduleChange, saved?.items ?? [])),
);
