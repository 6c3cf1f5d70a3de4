import { randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH } from '@wellmet/contract/editions';
import type { Db } from '../db/query.ts';
import { findByInviteCode } from './queries.ts';

// Leaves out 0, O, 1, I and L, which people misread.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function randomInviteCode(): string {
  const letters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  );
  return letters.join('');
}

export async function unusedInviteCode(db: Db): Promise<string> {
  let code = randomInviteCode();
  while (await findByInviteCode(db, code)) code = randomInviteCode();
  return code;
}
