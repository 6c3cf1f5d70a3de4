import type { Room } from '@wellmet/contract/agenda';
import { allRows, type Db } from '../db/query.ts';

export function listRooms(db: Db, editionId: string): Promise<Room[]> {
  return allRows<Room>(
    db,
    `SELECT id, name, map_x AS "mapX", map_y AS "mapY" FROM rooms
     WHERE edition_id = $1 ORDER BY name`,
    [editionId],
  );
}

export async function insertRoom(db: Db, editionId: string, room: Room): Promise<void> {
  await db.query(
    'INSERT INTO rooms (edition_id, id, name, map_x, map_y) VALUES ($1, $2, $3, $4, $5)',
    [editionId, room.id, room.name, room.mapX, room.mapY],
  );
}

export async function updateRoom(db: Db, editionId: string, room: Room): Promise<void> {
  await db.query(
    'UPDATE rooms SET name = $3, map_x = $4, map_y = $5 WHERE edition_id = $1 AND id = $2',
    [editionId, room.id, room.name, room.mapX, room.mapY],
  );
}

export async function deleteRoom(db: Db, editionId: string, roomId: string): Promise<void> {
  await db.query('DELETE FROM rooms WHERE edition_id = $1 AND id = $2', [editionId, roomId]);
}
