import type { Side } from '@wellmet/contract/interests';
import type { Person } from '@wellmet/contract/people';
import { allRows, prepared, type Db } from '../db/query.ts';
import { PAGE_LIMIT } from '../http/paging.ts';
import type { Member } from '../memberships/queries.ts';
import { personWithId, SEEN_BY_VIEWER } from '../people/who-sees-what.ts';

/** Everyone who declared one side of one of the viewer's topics. */
export interface Declarers {
  topic: string;
  mySide: Side;
  theirSide: Side;
  userNumbers: Int32Array;
  /** Of any user at all. */
  highestNumber: number;
}

function unpackIntegers(bytes: Buffer): Int32Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const integers = new Int32Array(bytes.length / 4);
  for (let index = 0; index < integers.length; index += 1)
    integers[index] = view.getInt32(index * 4);
  return integers;
}

// The numbers travel as bytes: writing 100,000 of them as text takes longer than finding them.
export async function listDeclarers(db: Db, viewer: Member): Promise<Declarers[]> {
  const rows = await allRows<Omit<Declarers, 'userNumbers'> & { packed: Buffer }>(
    db,
    prepared(`
        SELECT topics.name AS topic, mine.side AS "mySide", their_side AS "theirSide", (
          SELECT coalesce(string_agg(int4send(user_number), ''), '')
          FROM interests WHERE topic_id = mine.topic_id AND side = their_side
        ) AS packed, (SELECT max(number) FROM users) AS "highestNumber"
        FROM interests mine
        JOIN topics ON topics.id = mine.topic_id
        CROSS JOIN unnest('{offer, seek}'::interest_side[]) AS their_side
        WHERE mine.user_id = $1 AND mine.edition_id = $2`),
    [viewer.userId, viewer.editionId],
  );
  return rows.map(({ packed, ...row }) => ({ ...row, userNumbers: unpackIntegers(packed) }));
}

/** Of these people, a page of those who may be suggested to the viewer, by name and then id. */
export function listSuggestible(
  db: Db,
  viewer: Member,
  userNumbers: number[],
  after?: { name: string; id: string },
): Promise<{ number: number; person: Person }[]> {
  // Inside a subquery the array is hidden from the planner, which would else study every element.
  return allRows(
    db,
    prepared(`
        SELECT seen.number, ${personWithId('seen.id')}
        FROM ${SEEN_BY_VIEWER} seen
        WHERE seen.number = ANY ((SELECT $3::integer[])::integer[])
          AND seen.shows_profile AND seen.id <> $1
          AND seen.id <> ALL (ARRAY(
            SELECT other_id FROM hidden_suggestions WHERE user_id = $1 AND edition_id = $2
          ))
          AND ($4::text IS NULL OR (seen.name, seen.id) > ($4, $5))
        ORDER BY seen.name, seen.id
        LIMIT ${PAGE_LIMIT}`),
    [viewer.userId, viewer.editionId, userNumbers, after?.name, after?.id],
  );
}
