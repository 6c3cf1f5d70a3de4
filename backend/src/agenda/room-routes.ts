import { randomUUID } from 'node:crypto';
import { MAX_ROOMS, newRoom, roomFields } from '@wellmet/contract/agenda';
import { Router } from 'express';
import { editorOf, patched } from '../edition-editor/editing.ts';
import { orNotFound, refuseIfFull, refuseOnKey } from '../http/errors.ts';
import { idParam, requireOrganizer } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import { deleteRoom, insertRoom, listRooms, updateRoom } from './room-queries.ts';

const refuseTakenName = refuseOnKey('rooms_by_name', 'name-taken', 'Another room has that name.');
const refuseRoomInUse = refuseOnKey('sessions_room', 'room-in-use');

export function roomRoutes(parts: Parts): Router {
  const edit = editorOf(parts, 'agenda');
  const router = Router();

  router.post('/editions/:editionId/rooms', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const input = { id: randomUUID(), ...newRoom.parse(request.body) };
    const room = await edit(editionId, async (db) => {
      const rooms = await listRooms(db, editionId);
      const existing = rooms.find(({ id }) => id === input.id);
      if (existing) return existing;
      refuseIfFull(rooms.length, MAX_ROOMS, 'rooms');
      await insertRoom(db, editionId, input).catch(refuseTakenName);
      return input;
    });
    response.status(201).json(room);
  });

  router.patch('/editions/:editionId/rooms/:roomId', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const roomId = idParam(request, 'roomId');
    const room = await edit(editionId, async (db) => {
      const stored = (await listRooms(db, editionId)).find(({ id }) => id === roomId);
      const changed = patched(orNotFound(stored), request.body, roomFields);
      await updateRoom(db, editionId, changed).catch(refuseTakenName);
      return changed;
    });
    response.json(room);
  });

  router.delete('/editions/:editionId/rooms/:roomId', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const roomId = idParam(request, 'roomId');
    await edit(editionId, (db) => deleteRoom(db, editionId, roomId)).catch(refuseRoomInUse);
    response.status(204).end();
  });

  return router;
}
