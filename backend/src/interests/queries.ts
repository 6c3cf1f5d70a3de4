import type { Interest } from '@wellmet/contract/interests';
import { reasonsBetween, type Reason } from '@wellmet/contract/reasons';
import { lockUsers } from '../accounts/queries.ts';
import { allRows, prepared, type Db } from '../db/query.ts';

export function listInterests(db: Db, userId: string, editionId: string): Promise<Interest[]> {
  return allRows<Interest>(
    db,
    prepared(`SELECT topics.name AS topic, interests.side
     FROM interests JOIN topics ON topics.id = interests.topic_id
     WHERE interests.user_id = $1 AND interests.edition_id = $2
     ORDER BY topics.name`),
    [userId, editionId],
  );
}

/** Topics that are not on the edition's list are left out. */
export async function replaceInterests(
  db: Db,
  userId: string,
  editionId: string,
  interests: Interest[],
): Promise<void> {
  // Two saves at once would otherwise add up to more than the limit.
  await lockUsers(db, [userId]);
  await db.query('DELETE FROM interests WHERE user_id = $1 AND edition_id = $2', [
    userId,
    editionId,
  ]);
  await db.query(
    `INSERT INTO interests (user_id, user_number, edition_id, topic_id, side)
     SELECT users.id, users.number, topics.edition_id, topics.id, chosen.side
     FROM json_to_recordset($3) AS chosen (topic text, side interest_side)
     JOIN users ON users.id = $1
     JOIN topics ON topics.edition_id = $2
       AND lower(topics.name) = lower(chosen.topic COLLATE "und-x-icu")`,
    [userId, editionId, JSON.stringify(interests)],
  );
}

export async function findReasons(
  db: Db,
  userId: string,
  otherId: string,
  editionId: string,
): Promise<Reason[]> {
  return reasonsBetween(
    await listInterests(db, userId, editionId),
    await listInterests(db, otherId, editionId),
  );
}
