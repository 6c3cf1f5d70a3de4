import type { PhoneSocket } from '../live/socket-server.ts';
import type { Parts } from '../parts.ts';

export function handleChat(_parts: Parts): (socket: PhoneSocket) => void {
  return () => undefined;
}
