import type { PhoneSocket } from '../live/socket-server.ts';
import type { Parts } from '../parts.ts';

export function handleChat(_parts: Parts, _socket: PhoneSocket): void {}
