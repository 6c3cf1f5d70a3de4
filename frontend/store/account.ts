import type { CodeGuess } from '@wellmet/contract/accounts';
import { accountsApi } from './api/accounts';
import { savedMe } from './saved/accounts';
import { signedIn, signedOut } from './sign-in';
import type { AppThunk } from './types';

export function signIn(guess: CodeGuess): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const verification = accountsApi.endpoints.verifyCode.initiate(guess, { track: false });
    const { token, user } = await dispatch(verification).unwrap();
    const credentials = { token, userId: user.id };
    await services.vault.write(JSON.stringify(credentials));
    dispatch(savedMe.replace(user));
    dispatch(signedIn(credentials));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // Not unwrapped: the phone signs out whether or not the server can be told.
    await dispatch(accountsApi.endpoints.signOut.initiate(undefined, { track: false }));
    dispatch(signedOut({ keepUnsent: false }));
  };
}
