import { once } from 'node:events';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { serverUrl } from '../builders/accounts.ts';

export function aSocket(token?: string) {
  const socket = io(serverUrl(), {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  return socket;
}

/** A connected socket, and the `what` of each `changed` event that it has heard. */
export async function aListener(user: { token: string }) {
  const socket = aSocket(user.token);
  const changes: string[] = [];
  socket.on('changed', ({ what }) => changes.push(what));
  await once(socket, 'connect');
  return { socket, changes };
}
