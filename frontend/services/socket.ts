import type { PhoneEvents, ServerEvents } from '@wellmet/contract/socket';
import { io, type Socket } from 'socket.io-client';

export type AppSocket = Socket<ServerEvents, PhoneEvents>;
export type OpenSocket = (serverUrl: string, token: string) => AppSocket;

export const openPhoneSocket: OpenSocket = (serverUrl, token) =>
  io(serverUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
