import type { ExportKind, ExportRow } from '@wellmet/contract/exports';
import { allRows, type Db } from '../db/query.ts';

const QUERIES: Record<ExportKind, string> = {
  attendees: `
    SELECT name, company, email, attendees.role, joined_at AS "joinedAt",
      checked_in_at AS "checkedInAt"
    FROM attendees JOIN memberships USING (edition_id, id)
    WHERE edition_id = $1 ORDER BY name, email`,

  attendance: `
    SELECT title AS session, starts_at AS "startsAt", ends_at AS "endsAt",
      rooms.name AS room, tracks.name AS track, capacity,
      (SELECT count(*) FROM check_ins WHERE session_id = sessions.id) AS attended
    FROM sessions
    JOIN rooms ON rooms.id = room_id
    LEFT JOIN tracks ON tracks.id = track_id
    WHERE sessions.edition_id = $1 ORDER BY starts_at, room, title`,

  'session-check-ins': `
    SELECT title AS session, starts_at AS "startsAt", rooms.name AS room,
      attendees.name, company, email, at AS "checkedInAt"
    FROM check_ins
    JOIN sessions ON sessions.id = session_id
    JOIN rooms ON rooms.id = room_id
    JOIN attendees ON attendees.id = membership_id
    WHERE check_ins.edition_id = $1 ORDER BY starts_at, room, title, attendees.name, email`,
};

export function listExportRows(db: Db, editionId: string, kind: ExportKind): Promise<ExportRow[]> {
  return allRows<ExportRow>(db, QUERIES[kind], [editionId]);
}
