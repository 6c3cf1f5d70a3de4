import type { Session } from '@wellmet/contract/agenda';
import { allRows, firstRow, onlyRow, type Db } from '../db/query.ts';

const SESSION_COLUMNS = `id, title, description, starts_at AS "startsAt", ends_at AS "endsAt",
  room_id AS "roomId", track_id AS "trackId", speakers, restricted, capacity`;

export function listSessions(db: Db, editionId: string): Promise<Session[]> {
  return allRows<Session>(
    db,
    `SELECT ${SESSION_COLUMNS} FROM sessions WHERE edition_id = $1 ORDER BY starts_at, ends_at, id`,
    [editionId],
  );
}

export function findSession(
  db: Db,
  editionId: string,
  sessionId: string,
): Promise<Session | undefined> {
  return firstRow<Session>(
    db,
    `SELECT ${SESSION_COLUMNS} FROM sessions WHERE edition_id = $1 AND id = $2`,
    [editionId, sessionId],
  );
}

export async function countSessions(db: Db, editionId: string): Promise<number> {
  const sql = 'SELECT count(*) FROM sessions WHERE edition_id = $1';
  return (await onlyRow<{ count: number }>(db, sql, [editionId])).count;
}

function valuesOf(editionId: string, session: Session): unknown[] {
  return [
    editionId,
    session.id,
    session.title,
    session.description,
    session.startsAt,
    session.endsAt,
    session.roomId,
    session.trackId,
    session.speakers,
    session.restricted,
    session.capacity,
  ];
}

export async function insertSession(db: Db, editionId: string, session: Session): Promise<void> {
  await db.query(
    `INSERT INTO sessions (edition_id, id, title, description, starts_at, ends_at,
       room_id, track_id, speakers, restricted, capacity)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
    valuesOf(editionId, session),
  );
}

export async function updateSession(db: Db, editionId: string, session: Session): Promise<void> {
  await db.query(
    `UPDATE sessions SET title = $3, description = $4, starts_at = $5, ends_at = $6,
       room_id = $7, track_id = $8, speakers = $9, restricted = $10, capacity = $11
     WHERE edition_id = $1 AND id = $2`,
    valuesOf(editionId, session),
  );
}

export async function deleteSession(db: Db, editionId: string, sessionId: string): Promise<void> {
  await db.query('DELETE FROM sessions WHERE edition_id = $1 AND id = $2', [editionId, sessionId]);
}
