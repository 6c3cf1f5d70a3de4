import { allRows, type Db } from '../../db/query.ts';
import type { SessionRow } from './session-row.ts';

const ROWS_PER_STATEMENT = 1000;

/** A session in a file's terms: `id` is the file's, and its room and track go by name. */
export type StoredSession = Required<SessionRow> & { sessionId: string };

export function listStoredSessions(db: Db, editionId: string): Promise<StoredSession[]> {
  return allRows<StoredSession>(
    db,
    `SELECT sessions.id AS "sessionId", coalesce(import_id, '') AS id, title, description, speakers,
       starts_at AS start, ends_at AS end, rooms.name AS room, coalesce(tracks.name, '') AS track
     FROM sessions
     JOIN rooms ON rooms.id = room_id
     LEFT JOIN tracks ON tracks.id = track_id
     WHERE sessions.edition_id = $1 ORDER BY sessions.id`,
    [editionId],
  );
}

/** Its rooms and tracks must exist. An update leaves capacity and restriction as they are. */
export async function upsertSessions(
  db: Db,
  editionId: string,
  sessions: StoredSession[],
): Promise<void> {
  for (let from = 0; from < sessions.length; from += ROWS_PER_STATEMENT) {
    await db.query(
      `INSERT INTO sessions (edition_id, id, import_id, title, description, speakers,
         starts_at, ends_at, room_id, track_id)
       SELECT $1, "sessionId", nullif(given.id, ''), title, description, speakers, start, "end",
         (SELECT id FROM rooms WHERE edition_id = $1 AND lower(name) = lower(room)),
         (SELECT id FROM tracks WHERE edition_id = $1 AND lower(name) = lower(track))
       FROM json_to_recordset($2) AS given ("sessionId" uuid, id text, title text, description text,
         speakers text[], start timestamptz, "end" timestamptz,
         room text COLLATE "und-x-icu", track text COLLATE "und-x-icu")
       ON CONFLICT (id) DO UPDATE SET import_id = excluded.import_id, title = excluded.title,
         description = excluded.description, speakers = excluded.speakers,
         starts_at = excluded.starts_at, ends_at = excluded.ends_at,
         room_id = excluded.room_id, track_id = excluded.track_id`,
      [editionId, JSON.stringify(sessions.slice(from, from + ROWS_PER_STATEMENT))],
    );
  }
}
