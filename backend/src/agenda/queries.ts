import type { Agenda } from '@wellmet/contract/agenda';
import { onlyRow, prepared, type Db } from '../db/query.ts';
import { listRooms } from './room-queries.ts';
import { listSessions } from './session-queries.ts';
import { listTracks } from './track-queries.ts';

/** Differs whenever `readAgenda` would give something else. */
export async function readAgendaVersion(db: Db, editionId: string): Promise<string> {
  const { version } = await onlyRow<{ version: string }>(
    db,
    prepared(`SELECT concat_ws('/', extract(epoch FROM agenda_changed_at), timezone, map_image_id) AS version
     FROM editions WHERE id = $1`),
    [editionId],
  );
  return version;
}

export function readZoneAndMap(
  db: Db,
  editionId: string,
): Promise<Pick<Agenda, 'timezone' | 'map'>> {
  return onlyRow(
    db,
    `SELECT timezone, (
       SELECT json_build_object('url', '/images/' || id, 'width', width, 'height', height)
       FROM images WHERE id = editions.map_image_id
     ) AS map
     FROM editions WHERE id = $1`,
    [editionId],
  );
}

export async function readAgenda(db: Db, editionId: string): Promise<Agenda> {
  return {
    sessions: await listSessions(db, editionId),
    rooms: await listRooms(db, editionId),
    tracks: await listTracks(db, editionId),
    ...(await readZoneAndMap(db, editionId)),
  };
}
