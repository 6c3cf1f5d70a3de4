import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from './types';

export interface Credentials {
  token: string;
  userId: string;
}

/** Held in memory only. The vault keeps it between launches. */
export interface SignInState {
  credentials: Credentials | null;
}

export const signInSlice = createSlice({
  name: 'signIn',
  initialState: (): SignInState => ({ credentials: null }),
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Credentials>) => ({ credentials: payload }),
    /** Every slice that holds something of the account empties itself on this. */
    signedOut: (_state, _action: PayloadAction<{ keepUnsent: boolean }>) => ({ credentials: null }),
  },
});

export const { signedIn, signedOut } = signInSlice.actions;

/** Carries the user's id. */
export const accountDeleted = createAction<string>('accountDeleted');

export const selectToken = (state: RootState): string | undefined =>
  state.signIn.credentials?.token;

export const selectMyId = (state: RootState): string | undefined =>
  state.signIn.credentials?.userId;
