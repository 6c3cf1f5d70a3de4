import type { ErrorCode } from '@wellmet/contract/errors';
import type { PhoneEvents, ServerEvents } from '@wellmet/contract/socket';
import { Server, type Socket } from 'socket.io';
import { findCaller } from '../auth/queries.ts';
import type { Db } from '../db/query.ts';
import { rooms } from './rooms.ts';

export type SocketServer = Server<PhoneEvents, ServerEvents>;
export type PhoneSocket = Socket<PhoneEvents, ServerEvents>;

/** The rooms that a socket's token entitles it to, which are none once it is signed out. */
async function roomsFor(db: Db, socket: PhoneSocket): Promise<string[]> {
  const token: unknown = socket.handshake.auth.token;
  const caller = typeof token === 'string' && (await findCaller(db, token));
  if (!caller) return [];

  return [
    rooms.signIn(caller.signInId),
    rooms.user(caller.userId),
    ...caller.memberships.map(({ editionId }) => rooms.edition(editionId)),
  ];
}

/** Puts a signed-in socket in its rooms, or gives the reason to turn it away. */
async function admit(db: Db, socket: PhoneSocket): Promise<ErrorCode | undefined> {
  const allowed = await roomsFor(db, socket);
  if (allowed.length === 0) return 'signed-out';

  await socket.join(allowed);
  return undefined;
}

/** A sign-out or a removal reaches only connected sockets, and so misses one in its handshake. */
async function checkAgain(db: Db, socket: PhoneSocket): Promise<void> {
  const joined = [...socket.rooms].filter((room) => room !== socket.id);
  const allowed = await roomsFor(db, socket);

  for (const room of joined) if (!allowed.includes(room)) await socket.leave(room);
  if (allowed.length === 0) socket.disconnect(true);
}

export function createSocketServer(db: Db): SocketServer {
  const io: SocketServer = new Server({ serveClient: false });
  io.use(async (socket, next) => {
    const refusal = await admit(db, socket).catch((): ErrorCode => 'unavailable');
    next(refusal && new Error(refusal));
  });
  // Closing the transport, unlike disconnecting, has the phone connect again.
  io.on('connection', (socket) => checkAgain(db, socket).catch(() => socket.conn.close()));
  return io;
}
