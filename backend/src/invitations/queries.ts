import type { EditionPreview } from '@wellmet/contract/editions';
import type { Invitee } from '@wellmet/contract/invitations';
import { foldForSearch } from '@wellmet/contract/search';
import { allRows, firstRow, prepared, type Db } from '../db/query.ts';
import { EDITION_PREVIEW_COLUMNS } from '../editions/queries.ts';

/** The memberships that are invitations to the user's ($1) address. */
const INVITES_USER = 'memberships.invited_email = (SELECT email FROM users WHERE id = $1)';

export async function insertInvitations(
  db: Db,
  editionId: string,
  invitees: Invitee[],
): Promise<string[]> {
  const rows = await allRows<{ id: string }>(
    db,
    `INSERT INTO memberships
       (edition_id, invited_email, invited_name, invited_company, invited_search_text)
     SELECT $1, email, name, company, search_text
     FROM unnest($2::text[], $3::text[], $4::text[], $5::text[])
       AS invitee (email, name, company, search_text)
     WHERE NOT EXISTS (
         SELECT FROM users JOIN memberships ON memberships.user_id = users.id
         WHERE users.email = invitee.email AND memberships.edition_id = $1
       )
       AND NOT EXISTS (
         SELECT FROM users JOIN barred_members ON barred_members.user_id = users.id
         WHERE users.email = invitee.email AND barred_members.edition_id = $1
       )
     ON CONFLICT (invited_email, edition_id) DO NOTHING
     RETURNING id`,
    [
      editionId,
      invitees.map(({ email }) => email),
      invitees.map(({ name }) => name),
      invitees.map(({ company }) => company),
      invitees.map(({ name, company }) => foldForSearch(`${name} ${company}`)),
    ],
  );
  return rows.map(({ id }) => id);
}

/** The accounts that own the invited addresses. This must never reach an organizer. */
export async function listInvitedUserIds(db: Db, membershipIds: string[]): Promise<string[]> {
  const rows = await allRows<{ id: string }>(
    db,
    `SELECT users.id FROM memberships JOIN users ON users.email = memberships.invited_email
     WHERE memberships.id = ANY ($1)`,
    [membershipIds],
  );
  return rows.map(({ id }) => id);
}

export function listInvitations(db: Db, userId: string): Promise<EditionPreview[]> {
  return allRows<EditionPreview>(
    db,
    prepared(`SELECT ${EDITION_PREVIEW_COLUMNS}
     FROM memberships JOIN editions ON editions.id = memberships.edition_id
     WHERE ${INVITES_USER} AND NOT memberships.invitation_dismissed
     ORDER BY editions.start_date DESC, editions.id`),
    [userId],
  );
}

export async function isInvitedOrMember(
  db: Db,
  userId: string,
  editionId: string,
): Promise<boolean> {
  const membership = await firstRow(
    db,
    `SELECT FROM memberships WHERE (${INVITES_USER} OR user_id = $1) AND edition_id = $2`,
    [userId, editionId],
  );
  return membership !== undefined;
}

export async function dismissInvitation(db: Db, userId: string, editionId: string): Promise<void> {
  await db.query(
    `UPDATE memberships SET invitation_dismissed = true WHERE ${INVITES_USER} AND edition_id = $2`,
    [userId, editionId],
  );
}
