import type { Invitee } from '@wellmet/contract/invitations';
import { foldForSearch } from '@wellmet/contract/search';
import { allRows, type Db } from '../db/query.ts';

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
