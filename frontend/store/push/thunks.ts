import { pushApi } from '../api/push';
import { editionOpened } from '../choices';
import { selectEdition } from '../saved/editions';
import type { AppThunk } from '../types';
import { notificationOpened, permissionChecked, tokenChanged, tokenSent } from './slice';

export function checkPushPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionChecked(await services.push.checkPermission()));
  };
}

export function askPushPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.push.askPermission();
    await dispatch(checkPushPermission());
  };
}

/** Every sync tries this again. A token is nobody's unsent work, so it stays out of the outbox. */
export function sendPushToken(): AppThunk<Promise<void>> {
  return (dispatch, getState, { turns, services }) =>
    turns.take('push-token', async () => {
      const token = getState().push.unsentToken;
      if (token === undefined) return;
      const body = token === null ? null : { token, platform: services.push.platform };
      const call = pushApi.endpoints.setPushToken.initiate(body, { track: false });
      const { error } = await dispatch(call);
      if (!error) dispatch(tokenSent(token));
    });
}

export function changePushToken(token: string | null): AppThunk {
  return (dispatch) => {
    dispatch(tokenChanged(token));
    void dispatch(sendPushToken());
  };
}

/**
 * Says whether a tap is the first on its notification. Android hands the tap that launched the
 * app over again whenever the app is restarted from the list of recent ones.
 */
export function claimTap(announcementId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const isFirst = !getState().push.openedIds.includes(announcementId);
    if (isFirst) dispatch(notificationOpened(announcementId));
    return isFirst;
  };
}

/** A notification can outlive its membership, or belong to the phone's previous account. */
export function openEditionIfJoined(editionId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectEdition(getState(), editionId)) dispatch(editionOpened(editionId));
  };
}
