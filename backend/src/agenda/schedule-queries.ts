import { allRows, prepared, type Db } from '../db/query.ts';
import type { Member } from '../memberships/queries.ts';

type Owner = Pick<Member, 'userId' | 'editionId'>;

export async function listSavedSessionIds(db: Db, owner: Owner): Promise<string[]> {
  const rows = await allRows<{ id: string }>(
    db,
    prepared(`SELECT session_id AS id FROM saved_sessions
     WHERE user_id = $1 AND edition_id = $2 ORDER BY session_id`),
    [owner.userId, owner.editionId],
  );
  return rows.map(({ id }) => id);
}

export async function insertSavedSession(db: Db, owner: Owner, sessionId: string): Promise<void> {
  await db.query(
    `INSERT INTO saved_sessions (user_id, edition_id, session_id) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [owner.userId, owner.editionId, sessionId],
  );
}

export async function deleteSavedSession(db: Db, owner: Owner, sessionId: string): Promise<void> {
  await db.query(
    'DELETE FROM saved_sessions WHERE user_id = $1 AND edition_id = $2 AND session_id = $3',
    [owner.userId, owner.editionId, sessionId],
  );
}
