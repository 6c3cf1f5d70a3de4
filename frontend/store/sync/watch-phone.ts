import { AppState } from 'react-native';
import { networkChanged, selectHasNetwork } from '../reachability';
import type { AppThunk } from '../types';
import { sync } from './sync';

/** Syncs when the network or the app comes back. Gives the function that stops watching. */
export function watchPhone(): AppThunk<() => void> {
  return (dispatch, getState, extra) => {
    const stopWatchingNetwork = extra.services.connectivity.watch((hasNetwork) => {
      if (hasNetwork === selectHasNetwork(getState())) return;
      dispatch(networkChanged(hasNetwork));
      // Left alone, the socket would notice a lost network only at its next heartbeat.
      if (hasNetwork) extra.socket?.connect();
      else extra.socket?.disconnect();
      void dispatch(sync());
    });

    const appState = AppState.addEventListener('change', (status) => {
      void (status === 'active' ? dispatch(sync()) : extra.saveNow());
    });

    return () => {
      stopWatchingNetwork();
      appState.remove();
    };
  };
}
