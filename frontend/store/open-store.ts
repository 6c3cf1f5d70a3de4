import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import type { Services } from '@/services/services';
import { VAULT_KEYS } from './account';
import { api } from './api/base';
import { createRootReducer } from './root-reducer';
import { signedIn, signedOut } from './sign-in';
import { createListeners } from './sync/listeners';
import { createTurns } from './sync/turns';
import { watchPhone } from './sync/watch-phone';
import type { AppStore, StoreExtra } from './types';

export interface OpenedStore {
  store: AppStore;
  close: () => void;
}

/** Reads what the phone saved, and starts keeping it in step with the server. */
export async function openStore(services: Services): Promise<OpenedStore> {
  const [credentials, reducer] = await Promise.all([
    services.vault.getItem(VAULT_KEYS.credentials),
    createRootReducer(services.storage),
  ]);

  const extra: StoreExtra = { services, turns: createTurns(), saveNow: () => persistor.flush() };
  const listeners = createListeners(extra);
  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both walk the whole state on every action, which a large roster makes far too slow.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  const persistor = persistStore(store);
  await new Promise<void>((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });

  const stopWatching = store.dispatch(watchPhone());
  store.dispatch(credentials ? signedIn(JSON.parse(credentials)) : signedOut({ keepUnsent: true }));

  return {
    store,
    close() {
      stopWatching();
      listeners.clearListeners();
      persistor.pause();
      void persistor.flush();
    },
  };
}
