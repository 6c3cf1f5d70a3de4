import type { Attendee, AttendeeFilter, AttendeeSearch } from '@wellmet/contract/attendees';
import type { Role } from '@wellmet/contract/editions';
import { allRows, firstRow, onlyRow, type Db } from '../db/query.ts';
import { likePatterns } from '../db/search.ts';
import { PAGE_LIMIT } from '../http/paging.ts';

const ATTENDEE_COLUMNS = `id, name, company, email, role, user_id IS NULL AS invited,
  checked_in_at AS "checkedInAt", allowed_session_ids AS "allowedSessionIds"`;

// Someone who was invited by address alone is listed under that address.
const LISTED_AS = `coalesce(nullif(name, ''), email)`;

const CAME_IN = `EXISTS (
  SELECT FROM check_ins WHERE membership_id = attendees.id AND session_id IS NULL
)`;

const FILTERS: Record<AttendeeFilter, string> = {
  all: 'true',
  'checked-in': CAME_IN,
  'not-yet': `NOT ${CAME_IN}`,
  invited: 'user_id IS NULL',
  organizers: `role = 'organizer'`,
};

/** The page is chosen first, so that check-ins and access lists are read for its rows only. */
export function listAttendees(
  db: Db,
  editionId: string,
  { q, filter, allowedIn }: AttendeeSearch,
  after?: [listedAs: string, id: string],
): Promise<Attendee[]> {
  return allRows<Attendee>(
    db,
    `WITH page AS (
       SELECT id FROM attendees
       WHERE edition_id = $1 AND ${FILTERS[filter]}
         AND search_text || ' ' || email LIKE ALL ($2)
         AND ($3::uuid IS NULL
           OR id IN (SELECT membership_id FROM session_access WHERE session_id = $3))
         AND ($4::text IS NULL OR (${LISTED_AS}, id) > ($4, $5))
       ORDER BY ${LISTED_AS}, id
       LIMIT $6
     )
     SELECT ${ATTENDEE_COLUMNS} FROM page JOIN attendees USING (id) ORDER BY ${LISTED_AS}, id`,
    [editionId, likePatterns(q), allowedIn, after?.[0], after?.[1], PAGE_LIMIT],
  );
}

export function getAttendee(db: Db, attendeeId: string): Promise<Attendee> {
  return onlyRow<Attendee>(db, `SELECT ${ATTENDEE_COLUMNS} FROM attendees WHERE id = $1`, [
    attendeeId,
  ]);
}

export async function getAttendeeId(db: Db, editionId: string, email: string): Promise<string> {
  const { id } = await onlyRow<{ id: string }>(
    db,
    `SELECT id FROM memberships
     WHERE edition_id = $1
       AND (invited_email = $2 OR user_id = (SELECT id FROM users WHERE email = $2))`,
    [editionId, email],
  );
  return id;
}

/** `userId` is null for someone who is only invited. */
export function findAccountOf(
  db: Db,
  editionId: string,
  attendeeId: string,
): Promise<{ userId: string | null } | undefined> {
  return firstRow(
    db,
    'SELECT user_id AS "userId" FROM memberships WHERE edition_id = $1 AND id = $2',
    [editionId, attendeeId],
  );
}

export async function updateRole(db: Db, attendeeId: string, role: Role): Promise<void> {
  await db.query('UPDATE memberships SET role = $2 WHERE id = $1', [attendeeId, role]);
}
