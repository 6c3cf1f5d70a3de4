import { EventEmitter } from 'node:events';

/** A local emitter in the socket's place. `receive` plays the server. */
export function aFakeSocket() {
  const fromServer = new EventEmitter();
  const socket = {
    connected: false,
    active: true,
    on: (event, listener) => fromServer.on(event, listener),
    off: (event, listener) => fromServer.off(event, listener),
    receive: (event, payload?) => fromServer.emit(event, payload),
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
