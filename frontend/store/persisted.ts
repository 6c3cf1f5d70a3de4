import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';

/** Keeps a reducer's state between launches, under a storage key of its own. */
export function persisted<State>(
  reducer: Reducer<State>,
  config: PersistConfig<State>,
): Reducer<State> {
  // After a timeout, redux-persist would write the initial state over what was saved.
  const persistedReducer = persistReducer({ version: 1, timeout: 0, ...config }, reducer);
  // The library's own `_persist` field is nobody else's concern.
  return persistedReducer as unknown as Reducer<State>;
}
