import type { Agenda, VenueMap } from '@wellmet/contract/agenda';
import { firstRow, onlyRow, type Db } from '../db/query.ts';
import { listRooms } from './room-queries.ts';
import { listSessions } from './session-queries.ts';
import { listTracks } from './track-queries.ts';

/** Differs whenever `readAgenda` would give something else. */
export async function readAgendaVersion(db: Db, editionId: string): Promise<string> {
  const { version } = await onlyRow<{ version: string }>(
    db,
    `SELECT concat_ws('/', extract(epoch FROM agenda_changed_at), map_image_id) AS version
     FROM editions WHERE id = $1`,
    [editionId],
  );
  return version;
}

function findMap(db: Db, editionId: string): Promise<VenueMap | undefined> {
  return firstRow<VenueMap>(
    db,
    `SELECT '/images/' || images.id AS url, images.width, images.height
     FROM editions JOIN images ON images.id = editions.map_image_id
     WHERE editions.id = $1`,
    [editionId],
  );
}

export async function readAgenda(db: Db, editionId: string): Promise<Agenda> {
  return {
    sessions: await listSessions(db, editionId),
    rooms: await listRooms(db, editionId),
    tracks: await listTracks(db, editionId),
    map: (await findMap(db, editionId)) ?? null,
  };
}
