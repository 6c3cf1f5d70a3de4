import type { PushToken } from '@wellmet/contract/push';
import { allRows, onlyRow, type Db } from '../db/query.ts';

export interface Phone extends PushToken {
  signInId: string;
}

/** The tokens of those who are members of edition $1 and still signed in. */
const MEMBERS_TOKENS = `push_tokens
  JOIN sign_ins ON sign_ins.id = sign_in_id AND expires_at > now()
  JOIN memberships ON memberships.user_id = sign_ins.user_id AND edition_id = $1`;

/** Replaces the sign-in's earlier token, and takes this one from any sign-in that had it. */
export async function saveToken(
  db: Db,
  signInId: string,
  { token, platform }: PushToken,
): Promise<void> {
  await db.query('DELETE FROM push_tokens WHERE sign_in_id = $1 AND token <> $2', [
    signInId,
    token,
  ]);
  await db.query(
    `INSERT INTO push_tokens (sign_in_id, token, platform) VALUES ($1, $2, $3)
     ON CONFLICT (token) DO UPDATE SET sign_in_id = $1, platform = $3, updated_at = now()`,
    [signInId, token, platform],
  );
}

export async function deleteTokenOf(db: Db, signInId: string): Promise<void> {
  await db.query('DELETE FROM push_tokens WHERE sign_in_id = $1', [signInId]);
}

export async function deleteTokens(db: Db, tokens: string[]): Promise<void> {
  await db.query('DELETE FROM push_tokens WHERE token = ANY ($1)', [tokens]);
}

export async function countPeopleWithPush(db: Db, editionId: string): Promise<number> {
  const { count } = await onlyRow<{ count: number }>(
    db,
    `SELECT count(DISTINCT sign_ins.user_id) FROM ${MEMBERS_TOKENS}`,
    [editionId],
  );
  return count;
}

export async function listSignInIdsWithPush(db: Db, editionId: string): Promise<string[]> {
  const rows = await allRows<{ id: string }>(db, `SELECT sign_in_id AS id FROM ${MEMBERS_TOKENS}`, [
    editionId,
  ]);
  return rows.map(({ id }) => id);
}

export function listPhones(db: Db, editionId: string, signInIds: string[]): Promise<Phone[]> {
  return allRows<Phone>(
    db,
    `SELECT sign_in_id AS "signInId", token, platform
     FROM ${MEMBERS_TOKENS} WHERE sign_in_id = ANY ($2)`,
    [editionId, signInIds],
  );
}
