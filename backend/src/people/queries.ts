import type { Person } from '@wellmet/contract/people';
import { allRows, firstRow, type Db } from '../db/query.ts';
import { likePatterns } from '../db/search.ts';
import { PAGE_LIMIT } from '../http/paging.ts';
import type { Member } from '../memberships/queries.ts';
import { NAME_KNOWN_TO_VIEWER, personWithId, SEEN_BY_VIEWER } from './who-sees-what.ts';

/** The fellow members whose profile the viewer ($1) may see in an edition ($2). */
const DIRECTORY = `${SEEN_BY_VIEWER} seen
  JOIN memberships ON memberships.user_id = seen.id AND memberships.edition_id = $2
    AND seen.shows_profile AND seen.id <> $1`;

export async function searchDirectory(
  db: Db,
  viewer: Member,
  query: string,
  after?: [name: string, id: string],
): Promise<Person[]> {
  const patterns = likePatterns(query);
  const rows = await allRows<{ person: Person }>(
    db,
    `SELECT ${personWithId('seen.id')} FROM ${DIRECTORY}
     WHERE seen.search_text LIKE $3 AND seen.search_text LIKE ALL ($4)
       AND ($5::text IS NULL OR (seen.name, seen.id) > ($5, $6))
     ORDER BY seen.name, seen.id
     LIMIT $7`,
    [viewer.userId, viewer.editionId, patterns[0], patterns, after?.[0], after?.[1], PAGE_LIMIT],
  );
  return rows.map(({ person }) => person);
}

export async function findInDirectory(
  db: Db,
  viewer: Member,
  otherId: string,
): Promise<Person | undefined> {
  const row = await firstRow<{ person: Person }>(
    db,
    `SELECT seen.person FROM ${DIRECTORY} WHERE seen.id = $3`,
    [viewer.userId, viewer.editionId, otherId],
  );
  return row?.person;
}

/** The name of someone the viewer has come across, which is all it takes to block or report them. */
export async function findKnownName(
  db: Db,
  viewerId: string,
  otherId: string,
): Promise<string | undefined> {
  const row = await firstRow<{ name: string }>(
    db,
    `SELECT name FROM users WHERE id = $2 AND id <> $1 AND ${NAME_KNOWN_TO_VIEWER}`,
    [viewerId, otherId],
  );
  return row?.name;
}
