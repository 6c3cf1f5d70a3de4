import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import { signedOut } from './sign-in';

interface ToastContent {
  message: string;
  /** Dispatched if the person taps Undo. */
  undo?: UnknownAction;
}

export interface ToastState {
  shown: ToastContent | null;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: (): ToastState => ({ shown: null }),
  reducers: {
    showToast: (_state, { payload }: PayloadAction<ToastContent>) => ({ shown: payload }),
    hideToast: () => ({ shown: null }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({ shown: null })),
});

export const { showToast, hideToast } = toastSlice.actions;
