import type { ErrorCode } from '@wellmet/contract/errors';
import type { PhoneEvents, ServerEvents } from '@wellmet/contract/socket';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { findCaller, type Caller } from '../auth/queries.ts';
import type { Db } from '../db/query.ts';
import { listEditionIds } from '../memberships/queries.ts';
import { rooms } from './rooms.ts';

export type SocketServer = Server<PhoneEvents, ServerEvents, DefaultEventsMap, Caller>;
export type PhoneSocket = Socket<PhoneEvents, ServerEvents, DefaultEventsMap, Caller>;

/** Puts a signed-in socket in its rooms, or gives the reason to turn it away. */
async function admit(db: Db, socket: PhoneSocket): Promise<ErrorCode | undefined> {
  const token: unknown = socket.handshake.auth.token;
  const caller = typeof token === 'string' && (await findCaller(db, token));
  if (!caller) return 'signed-out';

  socket.data = caller;
  const editionIds = await listEditionIds(db, caller.userId);
  await socket.join([
    rooms.signIn(caller.signInId),
    rooms.user(caller.userId),
    ...editionIds.map(rooms.edition),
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
