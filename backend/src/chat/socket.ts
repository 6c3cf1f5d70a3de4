import { newMessage, type Acknowledgement, type NewMessage } from '@wellmet/contract/chat';
import { findCaller } from '../auth/queries.ts';
import { Refusal, refusalFor } from '../http/errors.ts';
import { createRateLimit } from '../http/rate-limit.ts';
import type { PhoneSocket } from '../live/socket-server.ts';
import type { Parts } from '../parts.ts';
import { sendMessage } from './sending.ts';

/** Gives the function that answers `message:send` on each socket that connects. */
export function handleChat(parts: Parts): (socket: PhoneSocket) => void {
  // A phone's five retries span 31 seconds, so even a huge outbox is slowed and never failed.
  const sends = createRateLimit(parts, {
    name: 'messages',
    tries: 300,
    seconds: 30,
    message: 'You are sending messages too quickly. Wait a moment and try again.',
  });

  async function send(socket: PhoneSocket, message: NewMessage): Promise<string> {
    // A sign-in can expire while its socket is open.
    const caller = await findCaller(parts.pool, socket.handshake.auth.token);
    if (!caller) throw new Refusal('signed-out');
    await sends.spend(caller.userId);
    return sendMessage(parts, caller.userId, message);
  }

  return (socket) => {
    let previousSend: Promise<unknown> = Promise.resolve();

    async function answer(input: unknown): Promise<Acknowledgement> {
      try {
        const message = newMessage.parse(input);
        // Each waits for the one before, so that a socket's messages are stored in their order.
        const sending = previousSend.then(() => send(socket, message));
        previousSend = sending.catch(() => undefined);
        return { id: await sending };
      } catch (error) {
        return refusalFor(error, parts.log).body;
      }
    }

    socket.on('message:send', async (input, acknowledge) => {
      const acknowledgement = await answer(input);
      // A client is free to ask for no acknowledgement.
      if (typeof acknowledge === 'function') acknowledge(acknowledgement);
    });
  };
}
