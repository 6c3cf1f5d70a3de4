import { keyedHash } from '../auth/secrets.ts';
import { allRows, inTransaction, type Db } from '../db/query.ts';
import { listEditionIds } from '../memberships/queries.ts';
import { tellOrganizers } from '../memberships/tell-organizers.ts';
import type { Parts } from '../parts.ts';
import { getUser, lockUsers } from './queries.ts';

/** Everyone whose phone may have saved something about the user, beyond a shared edition. */
async function listAcquaintanceIds(db: Db, userId: string): Promise<string[]> {
  const rows = await allRows<{ id: string }>(
    db,
    `SELECT unnest(ARRAY[first_user_id, second_user_id]) AS id
     FROM threads WHERE $1 IN (first_user_id, second_user_id)
     UNION SELECT unnest(ARRAY[requester_id, addressee_id])
     FROM connections WHERE $1 IN (requester_id, addressee_id)`,
    [userId],
  );
  return rows.map(({ id }) => id);
}

/** Foreign keys take all that hangs on the user. What is keyed by their address goes by hand. */
async function eraseUser(db: Db, userId: string, authSecret: string): Promise<void> {
  const { email } = await getUser(db, userId);
  const limitedSubjects = [email, userId].map((subject) => keyedHash(authSecret, subject));
  await db.query('DELETE FROM users WHERE id = $1', [userId]);
  await db.query('DELETE FROM memberships WHERE invited_email = $1', [email]);
  await db.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  await db.query(`DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY ($1)`, [
    limitedSubjects,
  ]);
}

export async function deleteAccount(parts: Parts, userId: string): Promise<void> {
  const { pool, live, settings } = parts;
  const { editionIds, acquaintanceIds } = await inTransaction(pool, async (db) => {
    await lockUsers(db, [userId]);
    const ties = {
      editionIds: await listEditionIds(db, userId),
      acquaintanceIds: await listAcquaintanceIds(db, userId),
    };
    await eraseUser(db, userId, settings.AUTH_SECRET);
    return ties;
  });

  live.closeUser(userId);
  live.tellUsers(acquaintanceIds, 'contacts', 'requests', 'suggestions', 'inbox');
  for (const editionId of editionIds) {
    live.tellEdition(editionId, 'inbox');
    await tellOrganizers(parts, editionId, 'attendees', 'roster', 'reports', 'editions');
  }
}
