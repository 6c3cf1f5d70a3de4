import type { CodeGuess } from '@wellmet/contract/accounts';
import { t } from 'i18next';
import { accountsApi } from './api/accounts';
import { asFailure } from './api/failure';
import { through } from './api/through';
import { savedMe } from './saved/accounts';
import { accountDeleted, selectMyId, selectToken, signedIn, signedOut } from './sign-in';
import { showToast } from './toast';
import type { AppThunk } from './types';

export const VAULT_KEYS = { credentials: 'sign-in', tokenToRevoke: 'token-to-revoke' };

export function signIn(guess: CodeGuess): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { token, user } = await dispatch(through(accountsApi.endpoints.verifyCode)(guess));
    const credentials = { token, userId: user.id };
    await services.vault.setItem(VAULT_KEYS.credentials, JSON.stringify(credentials));
    dispatch(savedMe.replace(user));
    dispatch(signedIn(credentials));
  };
}

/** The phone signs out at once, online or not. `revokeOldToken` tells the server when it can. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    await services.vault.setItem(VAULT_KEYS.tokenToRevoke, selectToken(getState()) ?? '');
    dispatch(signedOut({ keepUnsent: false }));
  };
}

/** Until the server hears of a sign-out, it goes on sending this phone notifications. */
export function revokeOldToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const token = await services.vault.getItem(VAULT_KEYS.tokenToRevoke);
    if (!token) return;
    const { error } = await dispatch(
      accountsApi.endpoints.signOut.initiate(token, { track: false }),
    );
    const isEnded = !error || asFailure(error).code === 'signed-out';
    if (isEnded) await services.vault.removeItem(VAULT_KEYS.tokenToRevoke);
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { socket }) => {
    const userId = selectMyId(getState()) ?? '';
    // Else the server's hanging up would sign the phone out before the answer arrived.
    socket?.disconnect();
    await dispatch(through(accountsApi.endpoints.deleteAccount)(selectToken(getState()) ?? ''));
    dispatch(signedOut({ keepUnsent: false }));
    dispatch(accountDeleted(userId));
    dispatch(showToast({ message: t('profile.deletion.done') }));
  };
}
