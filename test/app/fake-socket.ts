import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Acknowledgement, Message, NewMessage } from '@wellmet/contract/chat';

/** A local emitter in the socket's place. `receive`, `deliver` and `answer` play the server. */
export function aFakeSocket() {
  const fromServer = new EventEmitter();
  const lastSeqs = new Map<string, number>();

  const socket = {
    connected: false,
    active: true,
    on: (event, listener) => fromServer.on(event, listener),
    off: (event, listener) => fromServer.off(event, listener),
    receive: (event, payload?) => fromServer.emit(event, payload),

    /** Every try at `message:send`. */
    sent: [] as NewMessage[],
    /** Replace it to refuse a message, or make it reject for an acknowledgement that never comes. */
    answer: async (message: NewMessage): Promise<Acknowledgement> => socket.deliver(message),
    /** Emits `message:new`, with the thread's next seq. */
    deliver(message: NewMessage & Partial<Message>) {
      const seq = (lastSeqs.get(message.threadId) ?? 0) + 1;
      lastSeqs.set(message.threadId, seq);
      const id = randomUUID();
      const stored = { id, seq, sentAt: new Date().toISOString(), removed: false };
      socket.receive('message:new', { senderId: null, sender: null, ...stored, ...message });
      return { id };
    },
    timeout: () => socket,
    emitWithAck(_event, message: NewMessage) {
      socket.sent.push(message);
      return socket.answer(message);
    },

    connect() {
      socket.connected = true;
      socket.receive('connect');
    },
    disconnect() {
      socket.connected = false;
    },
    open() {
      fromServer.removeAllListeners();
      socket.connected = true;
      return socket;
    },
  };
  return socket;
}
