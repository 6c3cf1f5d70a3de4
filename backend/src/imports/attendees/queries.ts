import type { Invitee } from '@wellmet/contract/invitations';
import { foldForSearch } from '@wellmet/contract/search';
import { allRows, type Db } from '../../db/query.ts';

export interface KnownAddress extends Invitee {
  standing: 'invited' | 'joined' | 'barred';
}

/** Every address that the edition knows. Only an invitation has a name and a company to update. */
export function listKnownAddresses(db: Db, editionId: string): Promise<KnownAddress[]> {
  return allRows<KnownAddress>(
    db,
    `SELECT 'invited' AS standing, invited_email AS email,
       invited_name AS name, invited_company AS company
     FROM memberships WHERE edition_id = $1 AND user_id IS NULL
     UNION ALL
     SELECT 'joined', email, '', ''
     FROM memberships JOIN users ON users.id = user_id WHERE edition_id = $1
     UNION ALL
     SELECT 'barred', email, '', ''
     FROM barred_members JOIN users ON users.id = user_id WHERE edition_id = $1`,
    [editionId],
  );
}

export async function updateInvitations(
  db: Db,
  editionId: string,
  invitees: Invitee[],
): Promise<void> {
  const rows = invitees.map(({ email, name, company }) => ({
    email,
    name,
    company,
    search_text: foldForSearch(`${name} ${company}`),
  }));
  await db.query(
    `UPDATE memberships
     SET invited_name = name, invited_company = company, invited_search_text = search_text
     FROM json_to_recordset($2) AS (email text, name text, company text, search_text text)
     WHERE edition_id = $1 AND invited_email = email`,
    [editionId, JSON.stringify(rows)],
  );
}
