import type { Badge, Scan, ScanFacts, ScanResult } from '@wellmet/contract/check-in';
import { readQrText } from '@wellmet/contract/qr-codes';
import { allRows, asInstant, firstRow, prepared, type Db } from '../db/query.ts';
import type { Member } from '../memberships/queries.ts';

export function findBadge(db: Db, membershipId: string): Promise<Badge | undefined> {
  return firstRow<Badge>(
    db,
    prepared(`SELECT memberships.badge_token AS "badgeToken", attendees.checked_in_at AS "checkedInAt",
       attendees.allowed_session_ids AS "allowedSessionIds"
     FROM memberships JOIN attendees USING (id) WHERE id = $1`),
    [membershipId],
  );
}

/** A scan with whom it names, if anyone, and the facts that its verdict rests on. */
export interface IdentifiedScan extends ScanFacts, Pick<ScanResult, 'id' | 'attendee'> {
  membershipId: string | null;
  userId: string | null;
  sessionId: string | null;
  at: string;
}

// The LIMIT keeps the planner to one lookup for each scan, whatever it believes of the tables.
const IDENTIFY = prepared(`SELECT scan.id, scan.session_id AS "sessionId",
      ${asInstant('least(scan.at, now())')} AS at,
      person.id AS "membershipId", person.user_id AS "userId", person.attendee,
      person.id IS NOT NULL AS "isRegistered",
      coalesce(sessions.restricted, scan.session_id IS NOT NULL) AS "isRestricted",
      scan.session_id IS NOT NULL AND EXISTS (
        SELECT FROM session_access WHERE (membership_id, session_id) = (person.id, scan.session_id)
        UNION ALL
        SELECT FROM scans WHERE (id, membership_id, session_id) = (scan.id, person.id, scan.session_id)
      ) AS "isOnAccessList"
    FROM unnest($2::uuid[], $3::text[], $4::uuid[], $5::uuid[], $6::timestamptz[])
      WITH ORDINALITY AS scan (id, badge_token, attendee_id, session_id, at, position)
    LEFT JOIN sessions ON sessions.id = scan.session_id AND sessions.edition_id = $1
    LEFT JOIN LATERAL (
      SELECT id, edition_id, user_id, json_build_object('name', name, 'company', company) AS attendee
      FROM attendees
      WHERE id = coalesce(
        scan.attendee_id, (SELECT id FROM memberships WHERE badge_token = scan.badge_token)
      )
      LIMIT 1
    ) person ON person.edition_id = $1
    ORDER BY scan.position`);

/**
 * Gives one row for each scan, in order. A session that is not this edition's admits nobody, and a
 * scan that was accepted before keeps the access that it had then.
 */
export function identifyScans(db: Db, editionId: string, scans: Scan[]): Promise<IdentifiedScan[]> {
  return allRows<IdentifiedScan>(db, IDENTIFY, [
    editionId,
    scans.map(({ id }) => id),
    scans.map(({ badgeToken = '' }) =>
      readQrText(badgeToken).kind === 'badge' ? badgeToken : null,
    ),
    scans.map(({ attendeeId }) => attendeeId),
    scans.map(({ sessionId }) => sessionId),
    scans.map(({ at }) => at),
  ]);
}

export interface CheckIn {
  membershipId: string;
  sessionId: string | null;
  at: string;
  firstScanId: string;
}

// The update that changes nothing makes RETURNING include the scans that were stored earlier.
const RECORD = prepared(`WITH stored AS (
      INSERT INTO scans (edition_id, scanned_by, id, membership_id, session_id, at)
      SELECT $1, $2, id, membership_id, session_id, min(at)
      FROM unnest($3::uuid[], $4::uuid[], $5::uuid[], $6::timestamptz[])
        AS scan (id, membership_id, session_id, at)
      GROUP BY id, membership_id, session_id
      ORDER BY id, membership_id, session_id
      ON CONFLICT (id, membership_id, session_id) DO UPDATE SET undone = scans.undone
      RETURNING id, membership_id, session_id, at, undone
    )
    INSERT INTO check_ins (edition_id, membership_id, session_id, at, first_scan_id)
    SELECT DISTINCT ON (membership_id, session_id) $1, membership_id, session_id, at, id
    FROM stored JOIN unnest($3) WITH ORDINALITY AS sent (id, position) USING (id)
    WHERE NOT undone
    ORDER BY membership_id, session_id, at, position
    ON CONFLICT (membership_id, session_id) DO UPDATE
      SET at = least(check_ins.at, excluded.at), changed_in = DEFAULT
    RETURNING membership_id AS "membershipId", session_id AS "sessionId",
      ${asInstant('at')} AS at, first_scan_id AS "firstScanId"`);

/**
 * Keeps the scans and gives the check-ins that they add up to. It is one statement, so of several
 * doors that scan a badge at once exactly one comes first. Both writes go in a fixed order, so
 * two batches cannot deadlock. A scan that was sent before counts as it is stored, undone or not.
 */
export function recordScans(db: Db, scanner: Member, scans: IdentifiedScan[]): Promise<CheckIn[]> {
  return allRows<CheckIn>(db, RECORD, [
    scanner.editionId,
    scanner.userId,
    scans.map(({ id }) => id),
    scans.map(({ membershipId }) => membershipId),
    scans.map(({ sessionId }) => sessionId),
    scans.map(({ at }) => at),
  ]);
}
