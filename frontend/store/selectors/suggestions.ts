import { createSelector } from '@reduxjs/toolkit';
import type { HiddenPerson } from '@wellmet/contract/suggestions';
import { selectOpenEditionId } from '../choices';
import { savedBlocks } from '../saved/blocks';
import { savedHidden, withHiddenChange } from '../saved/suggestions';
import type { RootState } from '../types';
import { setHidden } from '../writes/suggestions';

export const selectHiddenPeople = createSelector(
  (state: RootState) => savedHidden.select(state),
  setHidden.selectWaiting,
  selectOpenEditionId,
  (saved, waiting, openEditionId): HiddenPerson[] =>
    waiting
      .filter(({ editionId }) => editionId === openEditionId)
      .reduce(withHiddenChange, saved ?? { items: [] }).items,
);

/** Whom to leave out of pages that were fetched before they were hidden or blocked. */
export const selectUnwantedIds = createSelector(
  selectHiddenPeople,
  (state: RootState) => savedBlocks.select(state),
  (hidden, blocks): Set<string> =>
    new Set([...hidden, ...(blocks?.items ?? [])].map(({ person }) => person.id)),
);
