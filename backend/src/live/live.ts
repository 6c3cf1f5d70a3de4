import type { Changeable } from '@wellmet/contract/changes';
import { rooms } from './rooms.ts';
import type { SocketServer } from './socket-server.ts';

// Keeps a whole edition's refetches to 500 a second, so that the doors are not left waiting.
const MS_PER_REFETCH = 2;

/** How routes reach the phones that are connected. Call these after the commit. */
export interface Live {
  io: SocketServer;
  tellUsers: (userIds: string[], ...changed: Changeable[]) => void;
  tellEdition: (editionId: string, ...changed: Changeable[]) => void;
  addToEdition: (userId: string, editionId: string) => void;
  removeFromEdition: (userId: string, editionId: string) => void;
  closeSignIn: (signInId: string) => void;
  closeUser: (userId: string) => void;
}

export function createLive(io: SocketServer): Live {
  function tellUsers(userIds: string[], ...changed: Changeable[]): void {
    // To Socket.IO, an empty list of rooms means everyone.
    if (userIds.length === 0) return;
    for (const what of changed) io.to(userIds.map(rooms.user)).emit('changed', { what });
  }

  return {
    io,
    tellUsers,
    tellEdition(editionId, ...changed) {
      const room = rooms.edition(editionId);
      const phones = io.sockets.adapter.rooms.get(room)?.size ?? 0;
      const withinMs = phones * changed.length * MS_PER_REFETCH;
      for (const what of changed) io.to(room).emit('changed', { what, editionId, withinMs });
    },
    addToEdition(userId, editionId) {
      io.in(rooms.user(userId)).socketsJoin(rooms.edition(editionId));
      tellUsers([userId], 'editions');
    },
    removeFromEdition(userId, editionId) {
      io.in(rooms.user(userId)).socketsLeave(rooms.edition(editionId));
      tellUsers([userId], 'editions');
    },
    closeSignIn: (signInId) => io.in(rooms.signIn(signInId)).disconnectSockets(true),
    closeUser: (userId) => io.in(rooms.user(userId)).disconnectSockets(true),
  };
}
