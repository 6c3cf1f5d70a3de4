import { combineReducers, type Reducer, type ReducersMapObject } from '@reduxjs/toolkit';
import { KEY_PREFIX } from 'redux-persist';
import type { Storage } from '@/services/storage';
import { api } from './api/base';
import { choicesSlice } from './choices';
import { ALL_COPIES, FEATURES, type FeatureStates } from './features';
import { outboxSlice } from './outbox/slice';
import { persisted } from './persisted';
import { reachabilitySlice } from './reachability';
import { signInSlice } from './sign-in';
import { toastSlice } from './toast';
import type { CoreState, RootState } from './types';

export async function createRootReducer(storage: Storage): Promise<Reducer<RootState>> {
  // redux-persist takes a failed read for an empty slice and saves that. A copy can be fetched
  // again but unsent work cannot, so the outbox is read here, where a failure stops the start.
  const savedOutbox = await storage.large.getItem(`${KEY_PREFIX}outbox`);

  const core: ReducersMapObject<CoreState> = {
    api: api.reducer,
    signIn: signInSlice.reducer,
    toast: toastSlice.reducer,
    reachability: persisted(reachabilitySlice.reducer, {
      key: 'reachability',
      storage: storage.small,
      whitelist: ['clockOffsetMs'],
    }),
    choices: persisted(choicesSlice.reducer, { key: 'choices', storage: storage.small }),
    outbox: persisted(outboxSlice.reducer, {
      key: 'outbox',
      storage: { ...storage.large, getItem: async () => savedOutbox },
    }),
    saved: combineReducers(
      Object.fromEntries(ALL_COPIES.map((copy) => [copy.name, copy.createReducer(storage)])),
    ),
  };
  const ofFeatures: ReducersMapObject<FeatureStates> = Object.assign(
    {},
    ...FEATURES.map((feature) => feature.reducers?.(storage)),
  );
  return combineReducers({ ...core, ...ofFeatures });
}
