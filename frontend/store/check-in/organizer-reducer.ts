import { createReducer, type ActionReducerMapBuilder, type Reducer } from '@reduxjs/toolkit';
import { rolesChanged } from '../roles';
import { signedOut } from '../sign-in';

export interface ByEdition<Entry> {
  entries: Record<string, Entry>;
}

/** Holds something for each edition, for as long as the user is its organizer. */
export function organizerReducer<Entry>(
  addCases: (builder: ActionReducerMapBuilder<ByEdition<Entry>>) => void,
): Reducer<ByEdition<Entry>> {
  return createReducer<ByEdition<Entry>>({ entries: {} }, (builder) => {
    builder
      .addCase(signedOut, () => ({ entries: {} }))
      .addCase(rolesChanged, ({ entries }, { payload: roles }) => {
        for (const editionId of Object.keys(entries)) {
          if (roles[editionId] !== 'organizer') delete entries[editionId];
        }
      });
    addCases(builder);
  });
}
