import { CHANGEABLE, type Change } from '@wellmet/contract/changes';
import { revokeOldToken } from '../account';
import { api } from '../api/base';
import { ALL_COPIES, FEATURES } from '../features';
import { drainOutbox } from '../outbox/drain';
import { selectHasNetwork } from '../reachability';
import { copiesDistrusted } from '../saved/copy';
import { savedEditions } from '../saved/editions';
import { selectToken } from '../sign-in';
import type { AppThunk } from '../types';
import { refreshAlone, refreshTogether } from './refresh-copies';

const REFRESHERS = FEATURES.flatMap(({ refreshers = [] }) => refreshers);
const TOGETHER = ALL_COPIES.filter(({ syncedAs }) => syncedAs);
const ALONE = ALL_COPIES.filter((copy) => !copy.syncedAs && copy !== savedEditions);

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
      await Promise.all([
        dispatch(refreshTogether(TOGETHER)),
        ...ALONE.map((copy) => dispatch(refreshAlone(copy))),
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
      if (copy.refreshOn.includes(what)) void dispatch(refreshAlone(copy, editionId));
    }
    for (const { refreshOn, refresh } of REFRESHERS) {
      if (refreshOn.includes(what)) void dispatch(refresh());
    }
  };
}
