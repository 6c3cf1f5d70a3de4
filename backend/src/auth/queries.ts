import { SIGN_IN_CODE_MINUTES } from '@wellmet/contract/accounts';
import { firstRow, prepared, type Db } from '../db/query.ts';
import type { Member } from '../memberships/queries.ts';
import { hashToken, randomToken } from './secrets.ts';

const GUESSES_PER_CODE = 5;
const SIGN_IN_DAYS = 180;

export interface Caller {
  userId: string;
  signInId: string;
  /** Read with the sign-in, so that checking a membership costs no second query. */
  memberships: Omit<Member, 'userId'>[];
}

export async function replaceCode(db: Db, email: string, codeHmac: string): Promise<void> {
  await db.query(
    `INSERT INTO sign_in_codes (email, code_hmac, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email) DO UPDATE
       SET code_hmac = excluded.code_hmac, expires_at = excluded.expires_at, guesses = 0`,
    [email, codeHmac, SIGN_IN_CODE_MINUTES],
  );
}

/**
 * Counts a guess and says whether it was right, in one statement, so that simultaneous guesses
 * take turns. A right guess uses up all that are left, which makes the code single-use.
 */
export async function guessCode(db: Db, email: string, codeHmac: string): Promise<boolean> {
  const guess = await firstRow<{ isRight: boolean }>(
    db,
    `UPDATE sign_in_codes
     SET guesses = CASE WHEN code_hmac = $2 THEN $3 ELSE guesses + 1 END
     WHERE email = $1 AND guesses < $3 AND expires_at > now()
     RETURNING code_hmac = $2 AS "isRight"`,
    [email, codeHmac, GUESSES_PER_CODE],
  );
  return guess?.isRight ?? false;
}

/** Gives the new sign-in's token. Only its hash is stored. */
export async function createSignIn(db: Db, userId: string): Promise<string> {
  const token = randomToken();
  await db.query(
    `INSERT INTO sign_ins (user_id, token_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))`,
    [userId, hashToken(token), SIGN_IN_DAYS],
  );
  return token;
}

export function findCaller(db: Db, token: string): Promise<Caller | undefined> {
  return firstRow<Caller>(
    db,
    prepared(`SELECT user_id AS "userId", id AS "signInId", to_json(ARRAY(
               SELECT json_build_object('membershipId', id, 'editionId', edition_id, 'role', role)
               FROM memberships WHERE user_id = sign_ins.user_id
             )) AS memberships
             FROM sign_ins WHERE token_hash = $1 AND expires_at > now()`),
    [hashToken(token)],
  );
}

export async function deleteSignIn(db: Db, signInId: string): Promise<void> {
  await db.query('DELETE FROM sign_ins WHERE id = $1', [signInId]);
}

export async function deleteExpired(db: Db): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE expires_at < now()');
  await db.query('DELETE FROM sign_ins WHERE expires_at < now()');
}
