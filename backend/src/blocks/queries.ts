import type { PersonItem } from '@wellmet/contract/people';
import { allRows, firstRow, prepared, type Db } from '../db/query.ts';
import { BLOCKED_WITH_VIEWER, nameOnlyPerson } from '../people/who-sees-what.ts';

export function listBlocked(db: Db, userId: string): Promise<PersonItem[]> {
  return allRows<PersonItem>(
    db,
    prepared(`SELECT ${nameOnlyPerson('other_id', 'other_name')} AS person
     FROM blocks WHERE user_id = $1 ORDER BY other_name, other_id`),
    [userId],
  );
}

export async function insertBlock(
  db: Db,
  userId: string,
  otherId: string,
  otherName: string,
): Promise<void> {
  await db.query(
    'INSERT INTO blocks (user_id, other_id, other_name) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [userId, otherId, otherName],
  );
}

/** Says whether there was a block to delete. */
export async function deleteBlock(db: Db, userId: string, otherId: string): Promise<boolean> {
  const { rowCount } = await db.query('DELETE FROM blocks WHERE user_id = $1 AND other_id = $2', [
    userId,
    otherId,
  ]);
  return rowCount === 1;
}

export async function isBlockedWith(db: Db, userId: string, otherId: string): Promise<boolean> {
  const block = await firstRow(db, `SELECT WHERE $2 = ANY (${BLOCKED_WITH_VIEWER})`, [
    userId,
    otherId,
  ]);
  return block !== undefined;
}
