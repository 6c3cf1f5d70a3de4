import {
  createListenerMiddleware,
  isAnyOf,
  isRejectedWithValue,
  type ListenerMiddlewareInstance,
  type TypedStartListening,
} from '@reduxjs/toolkit';
import { revokeOldToken, VAULT_KEYS } from '../account';
import { api } from '../api/base';
import { asFailure } from '../api/failure';
import { editionOpened, sideChosen } from '../choices';
import { FEATURES } from '../features';
import { listenToOutbox } from '../outbox/listeners';
import { rolesChanged } from '../roles';
import { savedEditions } from '../saved/editions';
import { signedIn, signedOut } from '../sign-in';
import type { AppDispatch, RootState, StoreExtra } from '../types';
import { stayConnected } from './stay-connected';
import { sync } from './sync';

export type StartListening = TypedStartListening<RootState, AppDispatch, StoreExtra>;

/** Everything that the store does by itself, in answer to an action. */
export function createListeners(
  extra: StoreExtra,
): ListenerMiddlewareInstance<RootState, AppDispatch, StoreExtra> {
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreExtra>({ extra });
  const { startListening } = listeners;

  listenToOutbox(startListening);

  startListening({
    actionCreator: signedIn,
    async effect({ payload }, { dispatch, take }) {
      const hangUp = dispatch(stayConnected(payload.token));
      await take(signedOut.match).finally(hangUp);
    },
  });

  startListening({
    actionCreator: signedOut,
    async effect(_action, { dispatch }) {
      await extra.services.vault.removeItem(VAULT_KEYS.credentials);
      dispatch(api.util.resetApiState());
      void dispatch(revokeOldToken());
      await extra.services.files.eraseLeftovers();
      for (const { afterSignOut } of FEATURES) if (afterSignOut) await dispatch(afterSignOut());
    },
  });

  startListening({
    matcher: isAnyOf(editionOpened, sideChosen),
    effect: (_action, { dispatch }) => dispatch(sync()),
  });

  startListening({
    predicate: (_action, state, before) =>
      savedEditions.select(state) !== savedEditions.select(before),
    effect(_action, { dispatch, getState }) {
      const editions = savedEditions.select(getState())?.items;
      if (!editions) return;
      dispatch(rolesChanged(Object.fromEntries(editions.map(({ id, role }) => [id, role]))));
    },
  });

  // This refusal can be the first sign that a role was taken away.
  startListening({
    predicate: (action) =>
      isRejectedWithValue(action) && asFailure(action.payload).code === 'organizers-only',
    async effect(_action, { dispatch }) {
      await dispatch(savedEditions.refresh());
    },
  });

  return listeners;
}
