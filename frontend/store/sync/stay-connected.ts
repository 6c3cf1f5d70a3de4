import { FEATURES } from '../features';
import { selectHasNetwork, selectIsOffline } from '../reachability';
import type { AppThunk } from '../types';
import { followChange, sync } from './sync';

const SOCKET_WAIT_MS = 2000;
const PROBE_EVERY_MS = 10_000;

/** Keeps a signed-in phone in touch with the server. Gives the function that hangs up. */
export function stayConnected(token: string): AppThunk<() => void> {
  return (dispatch, getState, extra) => {
    const socket = extra.services.openSocket(extra.services.serverUrl, token);
    extra.socket = socket;
    if (!selectHasNetwork(getState())) socket.disconnect();

    // Only a sync made after connecting can miss no change, so the first waits a moment for that.
    const firstSync = setTimeout(
      () => void dispatch(sync()),
      socket.connected ? 0 : SOCKET_WAIT_MS,
    );
    socket.on('connect', () => {
      clearTimeout(firstSync);
      void dispatch(sync());
    });
    socket.on('changed', (change) => {
      setTimeout(() => dispatch(followChange(change)), Math.random() * (change.withinMs ?? 0));
    });
    socket.on('disconnect', (reason) => {
      // The server hangs up when a sign-in ends, and the sync's 401 then signs the phone out.
      if (reason === 'io server disconnect') void dispatch(sync());
    });

    const probe = setInterval(() => {
      if (!selectHasNetwork(getState())) return;
      // Socket.IO does not reconnect by itself once the server has turned it away.
      if (!socket.active) socket.connect();
      if (selectIsOffline(getState())) void dispatch(sync());
    }, PROBE_EVERY_MS);

    const stops = FEATURES.map(
      ({ whileSignedIn }) => whileSignedIn && dispatch(whileSignedIn(socket)),
    );

    return () => {
      for (const stop of stops) stop?.();
      clearTimeout(firstSync);
      clearInterval(probe);
      socket.disconnect();
      extra.socket = undefined;
    };
  };
}
