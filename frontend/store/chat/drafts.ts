import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { selectToken, signedOut } from '../sign-in';
import type { AppThunk, RootState } from '../types';

export interface DraftsState {
  byThread: Record<string, string>;
}

const initialState: DraftsState = { byThread: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved({ byThread }, { payload }: PayloadAction<{ threadId: string; text: string }>) {
      if (payload.text) byThread[payload.threadId] = payload.text;
      else delete byThread[payload.threadId];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export function saveDraft(threadId: string, text: string): AppThunk {
  return (dispatch, getState) => {
    // The composer saves as it closes, which can be after its owner has signed out.
    if (selectToken(getState())) dispatch(draftsSlice.actions.draftSaved({ threadId, text }));
  };
}

export const selectDraft = (state: RootState, threadId: string): string =>
  state.drafts.byThread[threadId] ?? '';
