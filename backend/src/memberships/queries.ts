import type { Role } from '@wellmet/contract/editions';
import { allRows, firstRow, prepared, type Db } from '../db/query.ts';

export interface Member {
  membershipId: string;
  userId: string;
  editionId: string;
  role: Role;
}

export function findMember(db: Db, userId: string, editionId: string): Promise<Member | undefined> {
  return firstRow<Member>(
    db,
    prepared(`SELECT id AS "membershipId", user_id AS "userId", edition_id AS "editionId", role
        FROM memberships WHERE user_id = $1 AND edition_id = $2`),
    [userId, editionId],
  );
}

export async function listEditionIds(db: Db, userId: string): Promise<string[]> {
  const rows = await allRows<{ id: string }>(
    db,
    'SELECT edition_id AS id FROM memberships WHERE user_id = $1',
    [userId],
  );
  return rows.map(({ id }) => id);
}

/** The user ids of the organizers who have joined. */
export async function listOrganizerIds(db: Db, editionId: string): Promise<string[]> {
  const rows = await allRows<{ id: string }>(
    db,
    `SELECT user_id AS id FROM memberships
     WHERE edition_id = $1 AND role = 'organizer' AND user_id IS NOT NULL`,
    [editionId],
  );
  return rows.map(({ id }) => id);
}

export async function isBarred(db: Db, userId: string, editionId: string): Promise<boolean> {
  const bar = await firstRow(
    db,
    'SELECT FROM barred_members WHERE user_id = $1 AND edition_id = $2',
    [userId, editionId],
  );
  return bar !== undefined;
}

export async function insertBar(db: Db, userId: string, editionId: string): Promise<void> {
  await db.query(
    'INSERT INTO barred_members (user_id, edition_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, editionId],
  );
}

export async function liftBar(db: Db, email: string, editionId: string): Promise<void> {
  await db.query(
    `DELETE FROM barred_members
     WHERE user_id = (SELECT id FROM users WHERE email = $1) AND edition_id = $2`,
    [email, editionId],
  );
}

/** Turns an invitation to the user's address into their membership, with its access and scans. */
export async function claimInvitation(db: Db, userId: string, editionId: string): Promise<void> {
  await db.query(
    `UPDATE memberships
     SET user_id = $1, joined_at = now(), invited_email = NULL,
       invited_name = '', invited_company = '', invited_search_text = ''
     WHERE edition_id = $2 AND invited_email = (SELECT email FROM users WHERE id = $1)`,
    [userId, editionId],
  );
}

/** Changes nothing for someone who is a member already. */
export async function insertMembership(
  db: Db,
  userId: string,
  editionId: string,
  role: Role,
): Promise<void> {
  await db.query(
    `INSERT INTO memberships (user_id, edition_id, role, joined_at) VALUES ($1, $2, $3, now())
     ON CONFLICT (user_id, edition_id) DO NOTHING`,
    [userId, editionId, role],
  );
}

export async function deleteMembership(db: Db, membershipId: string): Promise<void> {
  await db.query('DELETE FROM memberships WHERE id = $1', [membershipId]);
}

/** Sends the person to the doors again, after a change that leaves no trace in their own rows. */
export async function markChanged(db: Db, membershipId: string): Promise<void> {
  await db.query('UPDATE memberships SET changed_in = DEFAULT WHERE id = $1', [membershipId]);
}
