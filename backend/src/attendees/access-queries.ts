import type { Db } from '../db/query.ts';

export interface Access {
  editionId: string;
  sessionId: string;
  attendeeId: string;
}

export async function grantAccess(db: Db, access: Access): Promise<void> {
  await db.query(
    `INSERT INTO session_access (edition_id, session_id, membership_id) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [access.editionId, access.sessionId, access.attendeeId],
  );
}

export async function revokeAccess(db: Db, access: Access): Promise<void> {
  await db.query('DELETE FROM session_access WHERE session_id = $1 AND membership_id = $2', [
    access.sessionId,
    access.attendeeId,
  ]);
}
