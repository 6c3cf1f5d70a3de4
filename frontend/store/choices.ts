import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Role } from '@wellmet/contract/editions';
import { rolesChanged } from './roles';
import { signedOut } from './sign-in';
import type { RootState } from './types';

export interface ChoicesState {
  editionId: string | null;
  side: Role;
}

const initialState: ChoicesState = { editionId: null, side: 'attendee' };

export const choicesSlice = createSlice({
  name: 'choices',
  initialState,
  reducers: {
    editionOpened: (state, { payload: editionId }: PayloadAction<string>) =>
      editionId === state.editionId ? state : { editionId, side: 'attendee' },
    sideChosen(state, { payload }: PayloadAction<Role>) {
      state.side = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(rolesChanged, (state, { payload: roles }) => {
        const role = state.editionId && roles[state.editionId];
        if (!role) state.editionId = null;
        if (role !== 'organizer') state.side = 'attendee';
      }),
});

export const { editionOpened, sideChosen } = choicesSlice.actions;

export const selectOpenEditionId = (state: RootState): string | null => state.choices.editionId;

export const selectSide = (state: RootState): Role => state.choices.side;
