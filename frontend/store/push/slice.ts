import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushPermission } from '@/services/push';
import { signedOut } from '../sign-in';
import type { RootState } from '../types';

export interface PushState {
  /** Absent until the phone has been asked. */
  permission?: PushPermission;
  /** What the server has yet to be told: this phone's token, or null for none. */
  unsentToken?: string | null;
  /** Editions in which the offer of notifications was answered with "Not now". */
  declinedEditionIds: string[];
  /** Announcements that a tapped notification has opened. */
  openedIds: string[];
}

const initialState: PushState = { declinedEditionIds: [], openedIds: [] };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    permissionChecked(state, { payload }: PayloadAction<PushPermission>) {
      state.permission = payload;
    },
    tokenChanged(state, { payload }: PayloadAction<string | null>) {
      state.unsentToken = payload;
    },
    tokenSent(state, { payload }: PayloadAction<string | null>) {
      if (state.unsentToken === payload) delete state.unsentToken;
    },
    offerDeclined(state, { payload: editionId }: PayloadAction<string>) {
      state.declinedEditionIds.push(editionId);
    },
    notificationOpened(state, { payload: announcementId }: PayloadAction<string>) {
      state.openedIds.push(announcementId);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { permissionChecked, tokenChanged, tokenSent, offerDeclined, notificationOpened } =
  pushSlice.actions;

export const selectPushPermission = (state: RootState): PushPermission | undefined =>
  state.push.permission;

export function selectIsPushOfferDue({ push }: RootState, editionId: string): boolean {
  return push.permission === 'undetermined' && !push.declinedEditionIds.includes(editionId);
}
