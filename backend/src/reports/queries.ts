import type { NewReport, Report } from '@wellmet/contract/reports';
import { allRows, firstRow, onlyRow, type Db } from '../db/query.ts';
import { PAGE_LIMIT } from '../http/paging.ts';
import type { Member } from '../memberships/queries.ts';

/** An edition's ($2) reports, without those about the organizer ($1) who is asking. */
const IS_FOR_ORGANIZER = 'reports.edition_id = $2 AND reports.reported_id <> $1';

/**
 * The edition whose organizers hear a report about a person: the one it was made in if both
 * belong to it, or else the one where they met, or else the latest that brought them together.
 */
export async function findEditionInCommon(
  db: Db,
  reporterId: string,
  { userId, editionId }: NewReport,
): Promise<string | undefined> {
  const edition = await firstRow<{ id: string }>(
    db,
    `WITH ties AS (
       SELECT edition_id, false AS met FROM memberships
       WHERE user_id = $1 AND edition_id IN (
         SELECT edition_id FROM memberships WHERE user_id = $2
         UNION ALL
         SELECT edition_id FROM messages JOIN channels ON channels.id = messages.thread_id
         WHERE sender_id = $2
       )
       UNION ALL
       SELECT edition_id, true FROM threads
       WHERE (first_user_id, second_user_id) IN (($1, $2), ($2, $1))
       UNION ALL
       SELECT edition_id, true FROM connections
       WHERE (requester_id, addressee_id) IN (($1, $2), ($2, $1))
     )
     SELECT editions.id FROM ties JOIN editions ON editions.id = ties.edition_id
     ORDER BY (editions.id = $3) IS TRUE DESC, met DESC, editions.start_date DESC, editions.id
     LIMIT 1`,
    [reporterId, userId, editionId],
  );
  return edition?.id;
}

/**
 * The channel's edition or the edition met, if the message was sent where the reporter reads.
 * A block is ignored, or a sender could stop a report by blocking the reporter.
 */
export async function findEditionOfMessage(
  db: Db,
  reporterId: string,
  { userId, messageId }: NewReport,
): Promise<string | undefined> {
  const edition = await firstRow<{ id: string }>(
    db,
    `SELECT threads.edition_id AS id FROM messages JOIN threads ON threads.id = messages.thread_id
     WHERE messages.id = $3 AND messages.sender_id = $2 AND (
       $1 IN (first_user_id, second_user_id)
       OR threads.type = 'channel'
         AND EXISTS (SELECT FROM memberships WHERE user_id = $1 AND edition_id = threads.edition_id)
     )`,
    [reporterId, userId, messageId],
  );
  return edition?.id;
}

/** Leaves out the report that is being made, in case this is a retry of it. */
export async function countOtherReportsToday(
  db: Db,
  reporterId: string,
  reportId?: string,
): Promise<number> {
  const { count } = await onlyRow<{ count: number }>(
    db,
    `SELECT count(*) FROM reports
     WHERE reporter_id = $1 AND id IS DISTINCT FROM $2 AND created_at > now() - interval '1 day'`,
    [reporterId, reportId],
  );
  return count;
}

export async function insertReport(
  db: Db,
  reporterId: string,
  { id, editionId, userId, messageId, note }: NewReport & { editionId: string },
): Promise<void> {
  await db.query(
    `INSERT INTO reports (id, edition_id, reporter_id, reported_id, message_id, message_body, note)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5,
       (SELECT body FROM messages WHERE id = $5), $6)
     ON CONFLICT (id) DO NOTHING`,
    [id, editionId, reporterId, userId, messageId, note],
  );
}

/** Oldest first. */
export function listReports(
  db: Db,
  organizer: Member,
  after?: [createdAt: string, id: string],
): Promise<Report[]> {
  return allRows<Report>(
    db,
    `SELECT reports.id, reports.note, reports.created_at AS "createdAt",
       json_build_object('name', users.name, 'isMember', memberships.id IS NOT NULL,
         'company', CASE WHEN memberships.id IS NULL THEN '' ELSE users.company END) AS reported,
       (
         SELECT json_build_object(
           'body', reports.message_body, 'channelName', channels.name, 'removed', messages.removed)
         FROM messages LEFT JOIN channels ON channels.id = messages.thread_id
         WHERE messages.id = reports.message_id
       ) AS message
     FROM reports
     JOIN users ON users.id = reports.reported_id
     LEFT JOIN memberships ON memberships.user_id = users.id AND memberships.edition_id = $2
     WHERE ${IS_FOR_ORGANIZER}
       AND ($3::timestamptz IS NULL OR (reports.created_at, reports.id) > ($3, $4))
     ORDER BY reports.created_at, reports.id
     LIMIT $5`,
    [organizer.userId, organizer.editionId, after?.[0], after?.[1], PAGE_LIMIT],
  );
}

export function findReport(
  db: Db,
  organizer: Member,
  reportId: string,
): Promise<{ reportedId: string; messageId: string | null } | undefined> {
  return firstRow(
    db,
    `SELECT reported_id AS "reportedId", message_id AS "messageId"
     FROM reports WHERE ${IS_FOR_ORGANIZER} AND id = $3`,
    [organizer.userId, organizer.editionId, reportId],
  );
}

export async function deleteReport(db: Db, reportId: string): Promise<void> {
  await db.query('DELETE FROM reports WHERE id = $1', [reportId]);
}
