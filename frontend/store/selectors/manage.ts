import { createSelector } from '@reduxjs/toolkit';
import type { EditionDetails } from '@wellmet/contract/editions';
import { compareNames } from '@wellmet/contract/search';
import type { Editable } from '../api/item-edits';
import { selectOpenEditionId } from '../choices';
import { savedAgenda } from '../saved/agenda';
import { savedTopics } from '../saved/edition-editor';
import { withItem } from '../saved/lists';
import { savedSponsors } from '../saved/sponsors';
import type { RootState } from '../types';
import { roomWrites, sessionWrites, trackWrites } from '../writes/agenda';
import { editDetails, topicWrites } from '../writes/edition-editor';
import type { ItemWrites } from '../writes/item-writes';
import { sponsorWrites } from '../writes/sponsors';
import { NO_TIMETABLE } from './agenda';
import { buildTimetable } from './timetable';

/**
 * Lays unsent saves over the saved items, so that an organizer can go on editing offline. Only
 * the editors read these, and they mark each such item as waiting.
 */
function asEdited<Item extends Editable>(
  writes: ItemWrites<Item>,
  selectSaved: (state: RootState) => Item[] | undefined,
): (state: RootState) => Item[] {
  return createSelector(
    selectSaved,
    writes.save.selectWaiting,
    selectOpenEditionId,
    (saved, saves, openEditionId) =>
      saves
        .filter(({ editionId }) => editionId === openEditionId)
        .reduce((items, { item }) => withItem(items, item), saved ?? []),
  );
}

function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => compareNames(first.name, second.name));
}

export const selectEditedSessions = asEdited(
  sessionWrites,
  (state) => savedAgenda.select(state)?.sessions,
);

export const selectEditedRooms = createSelector(
  asEdited(roomWrites, (state) => savedAgenda.select(state)?.rooms),
  sortByName,
);

export const selectEditedTracks = createSelector(
  asEdited(trackWrites, (state) => savedAgenda.select(state)?.tracks),
  sortByName,
);

export const selectEditedSponsors = createSelector(
  asEdited(sponsorWrites, (state) => savedSponsors.select(state)?.items),
  sortByName,
);

export const selectEditedTopics = createSelector(
  asEdited(topicWrites, (state) => savedTopics.select(state)?.items),
  sortByName,
);

export const selectEditedTimetable = createSelector(
  (state: RootState) => savedAgenda.select(state),
  selectEditedSessions,
  selectEditedRooms,
  selectEditedTracks,
  (agenda, sessions, rooms, tracks) =>
    agenda ? buildTimetable({ ...agenda, sessions, rooms, tracks }) : NO_TIMETABLE,
);

export function selectIsWaiting<Item extends Editable>(
  state: RootState,
  { save, remove }: ItemWrites<Item>,
  id: string,
): boolean {
  return [...save.selectWaiting(state), ...remove.selectWaiting(state)].some(
    ({ item }) => item.id === id,
  );
}

export const selectWaitingDetails = createSelector(
  editDetails.selectWaiting,
  selectOpenEditionId,
  (edits, openEditionId): Partial<EditionDetails> =>
    edits
      .filter(({ editionId }) => editionId === openEditionId)
      .reduce((all, { changes }) => ({ ...all, ...changes }), {}),
);
