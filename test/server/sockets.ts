import { once } from 'node:events';
import type { Message } from '@wellmet/contract/chat';
import { onTestFinished } from 'vitest';
import { openSocket } from '../builders/chat.ts';

export function aSocket(token?: string) {
  const socket = openSocket(token);
  onTestFinished(() => void socket.close());
  return socket;
}

/** A connected socket, with the messages and the `what` of each `changed` that it has heard. */
export async function aListener(user: { token: string }) {
  const socket = aSocket(user.token);
  const changes: string[] = [];
  const messages: Message[] = [];
  socket.on('changed', ({ what }) => changes.push(what));
  socket.on('message:new', (message) => messages.push(message));
  await once(socket, 'connect');

  const send = (message: unknown) => socket.emitWithAck('message:send', message);
  return {
    socket,
    changes,
    messages,
    send,
    /** A round trip, after which all that the server had emitted to this socket has arrived. */
    hearEverything: () => send({}),
  };
}
