import type { EditionSummary } from '@wellmet/contract/editions';
import { firstRow, type Db } from '../db/query.ts';
import { EDITION_SUMMARY_JSON } from '../editions/queries.ts';

const MAX_REFUSALS = 4;

export interface DueMail {
  membershipId: string;
  organizerId: string;
  organizerName: string;
  edition: EditionSummary;
  /** Null if the person joined while the e-mail waited. */
  email: string | null;
}

export async function insertMails(
  db: Db,
  organizerId: string,
  membershipIds: string[],
): Promise<void> {
  await db.query(
    'INSERT INTO invitation_mails (organizer_id, membership_id) SELECT $1, unnest($2::uuid[])',
    [organizerId, membershipIds],
  );
}

/**
 * Marks one e-mail as sent before it is, so that neither a second server nor a restart can send it
 * again. The newest goes first: one added by hand does not wait for a long import.
 */
export function takeDueMail(db: Db): Promise<DueMail | undefined> {
  return firstRow<DueMail>(
    db,
    `WITH taken AS (
       UPDATE invitation_mails SET due_at = NULL
       WHERE membership_id = (
         SELECT membership_id FROM invitation_mails WHERE due_at <= now()
         ORDER BY due_at DESC LIMIT 1 FOR UPDATE SKIP LOCKED
       )
       RETURNING membership_id, organizer_id
     )
     SELECT memberships.id AS "membershipId", memberships.invited_email AS email,
       users.id AS "organizerId", users.name AS "organizerName", ${EDITION_SUMMARY_JSON} AS edition
     FROM taken
     JOIN users ON users.id = taken.organizer_id
     JOIN memberships ON memberships.id = taken.membership_id
     JOIN editions ON editions.id = memberships.edition_id`,
  );
}

export async function putMailBack(db: Db, membershipId: string): Promise<void> {
  await db.query('UPDATE invitation_mails SET due_at = now() WHERE membership_id = $1', [
    membershipId,
  ]);
}

/** A full mailbox may have room later; an address that does not exist is given up in a day. */
export async function retryRefusedMail(db: Db, membershipId: string): Promise<void> {
  await db.query(
    `UPDATE invitation_mails SET refusals = refusals + 1, due_at = now() + interval '6 hours'
     WHERE membership_id = $1 AND refusals < $2`,
    [membershipId, MAX_REFUSALS],
  );
}

/** Holds this e-mail, and all that wait for the same organizer, until their allowance renews. */
export async function holdMailsForADay(db: Db, mail: DueMail): Promise<void> {
  await db.query(
    `UPDATE invitation_mails SET due_at = now() + interval '24 hours'
     WHERE membership_id = $1 OR organizer_id = $2 AND due_at <= now()`,
    [mail.membershipId, mail.organizerId],
  );
}
