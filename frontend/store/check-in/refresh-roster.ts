import { checkInApi } from '../api/check-in';
import { asFailure, NOT_MODIFIED } from '../api/failure';
import { selectOpenEditionId, selectSide } from '../choices';
import { selectRosterBase, selectRosterChanges, selectScanLog } from '../selectors/check-in';
import type { AppThunk, RootState } from '../types';
import { rosterChecked, updatedRoster, type SavedRoster } from './saved-roster';
import { rosterCaughtUp } from './scan-log';

function selectOrganizedEditionId(state: RootState): string | null {
  return selectSide(state) === 'organizer' ? selectOpenEditionId(state) : null;
}

/** Gives nothing if the server could not be asked. */
function download(
  editionId: string,
  held: SavedRoster | undefined,
): AppThunk<Promise<SavedRoster | undefined>> {
  return async (dispatch) => {
    const request = { editionId, etag: held?.changes.version };
    const call = dispatch(checkInApi.endpoints.roster.initiate(request, { forceRefetch: true }));
    try {
      const { data } = await call.unwrap().finally(call.unsubscribe);
      return updatedRoster(held, data);
    } catch (error) {
      if (!held || asFailure(error).status !== NOT_MODIFIED) return undefined;
      return { ...held, changes: { ...held.changes, checkedAt: Date.now() } };
    }
  };
}

/** Fetches what has changed in the open edition's roster, on the organizer side only. */
export function refreshRoster(): AppThunk<Promise<void>> {
  return (dispatch, getState, { turns }) =>
    turns.take('roster', async () => {
      const editionId = selectOrganizedEditionId(getState());
      if (!editionId) return;

      const base = selectRosterBase(getState());
      const changes = selectRosterChanges(getState());
      const { accepted, undone } = selectScanLog(getState());
      const roster = await dispatch(download(editionId, base && changes && { base, changes }));
      if (!roster || selectOrganizedEditionId(getState()) !== editionId) return;

      dispatch(rosterChecked({ editionId, ...roster }));
      dispatch(rosterCaughtUp({ editionId, accepted: accepted.length, undone: undone.length }));
    });
}
