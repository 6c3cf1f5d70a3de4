import type { Interest, Side } from '@wellmet/contract/interests';
import type { Person } from '@wellmet/contract/people';
import type { Direction, SuggestionFilters } from '@wellmet/contract/suggestions';
import { allRows, type Db } from '../db/query.ts';
import { PAGE_LIMIT } from '../http/paging.ts';
import type { Member } from '../memberships/queries.ts';
import { SEEN_BY_VIEWER } from '../people/who-sees-what.ts';

const THEIR_SIDE: Record<Direction, Side> = {
  'offers-what-i-seek': 'offer',
  'seeks-what-i-offer': 'seek',
};

interface Candidate {
  /** Decides the order, and never leaves the server as a field. */
  total: number;
  person: Person;
  interests: Interest[];
}

/**
 * One page of the matching rule's order. Totals come from the interests alone and are sorted
 * first, so that profiles are read only down to the total at which the page ends.
 */
export function listCandidates(
  db: Db,
  viewer: Member,
  { topic, direction }: SuggestionFilters,
  after?: [total: number, name: string, id: string],
): Promise<Candidate[]> {
  return allRows<Candidate>(
    db,
    `WITH totals AS (
       SELECT theirs.user_id, sum(CASE WHEN theirs.side = mine.side THEN 1 ELSE 2 END) AS total
       FROM interests mine JOIN interests theirs USING (topic_id)
       WHERE mine.user_id = $1 AND mine.edition_id = $2
       GROUP BY theirs.user_id
       HAVING ($3::text IS NULL AND $4::interest_side IS NULL) OR bool_or(
         ($3 IS NULL OR topic_id = (
           SELECT id FROM topics
           WHERE edition_id = $2 AND lower(name) = lower($3 COLLATE "und-x-icu")
         ))
         AND ($4 IS NULL OR theirs.side = $4 AND mine.side <> $4)
       )
       ORDER BY total DESC
     ),
     page AS (
       SELECT totals.total, seen.id
       FROM totals JOIN ${SEEN_BY_VIEWER} seen ON seen.id = totals.user_id
       WHERE seen.shows_profile AND seen.id <> $1
         AND seen.id <> ALL (ARRAY(
           SELECT other_id FROM hidden_suggestions WHERE user_id = $1 AND edition_id = $2
         ))
         AND ($5::integer IS NULL OR totals.total <= $5)
         AND ($5 IS NULL OR totals.total < $5 OR (seen.name, seen.id) > ($6, $7))
       ORDER BY totals.total DESC, seen.name, seen.id
       LIMIT $8
     )
     SELECT page.total, seen.person, (
       SELECT json_agg(json_build_object('topic', topics.name, 'side', interests.side))
       FROM interests JOIN topics ON topics.id = interests.topic_id
       WHERE interests.user_id = page.id AND interests.edition_id = $2
     ) AS interests
     FROM page JOIN ${SEEN_BY_VIEWER} seen USING (id)
     ORDER BY page.total DESC, seen.name, seen.id`,
    [
      viewer.userId,
      viewer.editionId,
      topic,
      direction && THEIR_SIDE[direction],
      after?.[0],
      after?.[1],
      after?.[2],
      PAGE_LIMIT,
    ],
  );
}
