import { syncApi } from '../api/sync';
import { selectOpenEditionId, selectSide } from '../choices';
import { ACCOUNT, type AnyCopy, type Scope } from '../saved/copy';
import { savedEditions } from '../saved/editions';
import { selectToken } from '../sign-in';
import type { AppThunk, RootState } from '../types';

function editionIdsIn(scope: Scope, state: RootState): string[] {
  if (scope === 'account') return [ACCOUNT];
  const all = savedEditions.select(state)?.items.map(({ id }) => id) ?? [];
  if (scope === 'every-edition') return all;
  if (scope === 'organizer-side' && selectSide(state) !== 'organizer') return [];
  return all.filter((id) => id === selectOpenEditionId(state));
}

/** Refreshes a copy by its own route, for each edition in its scope or only for the one named. */
export function refreshAlone(copy: AnyCopy, onlyEditionId?: string): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const editionIds = editionIdsIn(copy.scope, getState()).filter(
      (id) => id === ACCOUNT || !onlyEditionId || id === onlyEditionId,
    );
    return Promise.all(editionIds.map((id) => dispatch(copy.refresh(id))));
  };
}

/** Refreshes many copies in one request. */
export function refreshTogether(copies: AnyCopy[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const asked = copies.flatMap((copy) =>
      editionIdsIn(copy.scope, state).map((id) => ({
        copy,
        id,
        held: copy.selectEntry(state, id),
      })),
    );
    const request = asked.map(({ copy, id, held }) => ({
      name: copy.syncedAs,
      editionId: id,
      etag: held?.etag,
    }));
    const { data } = await dispatch(syncApi.endpoints.sync.initiate(request, { track: false }));
    if (!data || selectToken(getState()) !== selectToken(state)) return;

    asked.forEach(({ copy, id, held }, index) => {
      // A write that went through meanwhile may be missing from this answer, so ask again.
      if (copy.selectEntry(getState(), id) !== held) {
        void dispatch(copy.refresh(id));
        return;
      }
      const entry = data.items[index];
      if (entry) dispatch(copy.received({ key: id, entry }));
      if (copy.afterRefresh) dispatch(copy.afterRefresh());
    });
  };
}
