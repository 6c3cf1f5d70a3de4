import { CHANGEABLE, type Change } from '@wellmet/contract/changes';
import { revokeOldToken } from '../account';
import { api } from '../api/base';
import { selectOpenEditionId, selectSide } from '../choices';
import { ALL_COPIES, FEATURES } from '../features';
import { drainOutbox } from '../outbox/drain';
import { selectHasNetwork } from '../reachability';
import { copiesDistrusted, type AnyCopy, type Scope } from '../saved/copy';
import { savedEditions } from '../saved/editions';
import { selectToken } from '../sign-in';
import type { AppThunk, RootState } from '../types';

const REFRESHERS = FEATURES.flatMap(({ refreshers = [] }) => refreshers);

function editionIdsIn(scope: Scope, state: RootState): string[] {
  const all = savedEditions.select(state)?.items.map(({ id }) => id) ?? [];
  if (scope === 'every-edition') return all;
  if (scope === 'organizer-side' && selectSide(state) !== 'organizer') return [];
  return all.filter((id) => id === selectOpenEditionId(state));
}

function refreshCopy(copy: AnyCopy, onlyEditionId?: string): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    if (copy.scope === 'account') return dispatch(copy.refresh());
    const editionIds = editionIdsIn(copy.scope, getState()).filter(
      (id) => !onlyEditionId || id === onlyEditionId,
    );
    return Promise.all(editionIds.map((id) => dispatch(copy.refresh(id))));
  };
}

/** Sends what is waiting, then brings everything that the phone holds up to date. */
export function sync(): AppThunk<Promise<void>> {
  return (dispatch, getState, { turns }) =>
    turns.take('sync', async () => {
      await dispatch(revokeOldToken());
      if (!selectToken(getState()) || !selectHasNetwork(getState())) return;
      await dispatch(drainOutbox());

      // The editions decide what else there is to fetch, and show whether the server is there.
      const failure = await dispatch(savedEditions.refresh());
      if (failure) return;

      dispatch(api.util.invalidateTags([...CHANGEABLE]));
      const otherCopies = ALL_COPIES.filter((copy) => copy !== savedEditions);
      await Promise.all([
        ...otherCopies.map((copy) => dispatch(refreshCopy(copy))),
        ...REFRESHERS.map(({ refresh }) => dispatch(refresh())),
      ]);
    });
}

export function refetchEverything(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(copiesDistrusted());
    return dispatch(sync());
  };
}

/** Refetches whatever the phone holds of the thing that the server says has changed. */
export function followChange({ what, editionId }: Change): AppThunk {
  return (dispatch) => {
    dispatch(api.util.invalidateTags([what]));
    for (const copy of ALL_COPIES) {
      if (copy.refreshOn.includes(what)) void dispatch(refreshCopy(copy, editionId));
    }
    for (const { refreshOn, refresh } of REFRESHERS) {
      if (refreshOn.includes(what)) void dispatch(refresh());
    }
  };
}
