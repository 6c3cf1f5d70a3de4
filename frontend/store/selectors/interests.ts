import { createSelector } from '@reduxjs/toolkit';
import { isSameTopic, type Edition } from '@wellmet/contract/editions';
import type { Interest } from '@wellmet/contract/interests';
import { selectOpenEditionId } from '../choices';
import { savedEditions, selectOpenEdition } from '../saved/editions';
import { savedInterests } from '../saved/interests';
import type { RootState } from '../types';
import { saveInterests } from '../writes/interests';

export function selectWaitingInterests(state: RootState): Interest[] | undefined {
  const waiting = saveInterests.selectWaiting(state);
  return waiting.find(({ editionId }) => editionId === selectOpenEditionId(state))?.interests;
}

/** The user's interests at the open edition, or undefined until they have been fetched. */
export function selectInterests(state: RootState): Interest[] | undefined {
  return selectWaitingInterests(state) ?? savedInterests.select(state)?.items;
}

/** The latest other edition at which the user declared any interests. */
function selectLastEdition(state: RootState): Edition | undefined {
  return savedEditions
    .select(state)
    ?.items.filter(({ id }) => id !== selectOpenEditionId(state))
    .sort((first, second) => Date.parse(second.startDate) - Date.parse(first.startDate))
    .find(({ id }) => savedInterests.select(state, id)?.items.length);
}

/** What the user declared last time, as far as this edition has the same topics. */
export const selectEarlierInterests = createSelector(
  selectOpenEdition,
  selectLastEdition,
  (state: RootState) => savedInterests.select(state, selectLastEdition(state)?.id),
  (edition, lastEdition, declared): { editionName: string; interests: Interest[] } | undefined => {
    if (!edition || !lastEdition || !declared) return undefined;
    const interests = edition.topics.flatMap((topic) =>
      declared.items
        .filter((earlier) => isSameTopic(earlier.topic, topic))
        .map(({ side }) => ({ topic, side })),
    );
    return interests.length > 0 ? { editionName: lastEdition.name, interests } : undefined;
  },
);
