import type { Edition } from '@wellmet/contract/editions';
import type { List } from '@wellmet/contract/fields';
import { editionsApi } from '../api/editions';
import { selectOpenEditionId } from '../choices';
import type { AppThunk, RootState } from '../types';
import { leaveEdition } from '../writes/editions';
import { after, savedCopy } from './copy';
import { withItem, withoutId } from './lists';

export const savedEditions = savedCopy<List<Edition>>({
  name: 'editions',
  endpoint: editionsApi.endpoints.editions,
  scope: 'account',
  storage: 'small',
  refreshOn: ['editions'],
  updates: [
    after(leaveEdition, ({ items }, { input }) => ({ items: withoutId(items, input.editionId) })),
  ],
});

export function selectEdition(state: RootState, editionId: string | null): Edition | undefined {
  return savedEditions.select(state)?.items.find(({ id }) => id === editionId);
}

export function selectOpenEdition(state: RootState): Edition | undefined {
  return selectEdition(state, selectOpenEditionId(state));
}

/** Saves an edition that came in the answer to joining, creating or changing it. */
export function keepEdition(edition: Edition): AppThunk {
  return (dispatch, getState) => {
    const items = withItem(savedEditions.select(getState())?.items ?? [], edition);
    dispatch(savedEditions.replace({ items }));
  };
}
