import type { ErrorCode } from '@wellmet/contract/errors';
import type { PhoneEvents, ServerEvents } from '@wellmet/contract/socket';
import { Server, type Socket } from 'socket.io';
import { findCaller } from '../auth/queries.ts';
import type { Db } from '../db/query.ts';
import { rooms } from './rooms.ts';

export type SocketServer = Server<PhoneEvents, ServerEvents>;
export type PhoneSocket = Socket<PhoneEvents, ServerEvents>;

/** Puts a signed-in socket in its rooms, or gives the reason to turn it away. */
async function admit(db: Db, socket: PhoneSocket): Promise<ErrorCode | undefined> {
  const token: unknown = socket.handshake.auth.token;
  const caller = typeof token === 'string' && (await findCaller(db, token));
  if (!caller) return 'signed-out';

  await socket.join([
    rooms.signIn(caller.signInId),
    rooms.user(caller.userId),
    ...caller.memberships.map(({ editionId }) => rooms.edition(editionId)),
  ]);
  return undefined;
}

export function createSocketServer(db: Db): SocketServer {
  const io: SocketServer = new Server({ serveClient: false });
  io.use(async (socket, next) => {
    const refusal = await admit(db, socket).catch((): ErrorCode => 'unavailable');
    next(refusal && new Error(refusal));
  });
  return io;
}
