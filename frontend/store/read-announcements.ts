import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './sign-in';

/** Kept on the phone only: the server never learns who has read what. */
export interface ReadAnnouncementsState {
  ids: Record<string, true>;
}

export const readAnnouncementsSlice = createSlice({
  name: 'readAnnouncements',
  initialState: (): ReadAnnouncementsState => ({ ids: {} }),
  reducers: {
    announcementsRead(state, { payload: ids }: PayloadAction<string[]>) {
      for (const id of ids) state.ids[id] = true;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({ ids: {} })),
});

export const { announcementsRead } = readAnnouncementsSlice.actions;
