import type { PushPlatform } from '@wellmet/contract/push';
import { expect } from 'vitest';
import { aPushToken } from '../builders/announcements.ts';
import { anAttendee, anEdition } from '../builders/editions.ts';
import { sql } from './setup.ts';

const UNFINISHED = `name = 'send-push' AND state < 'completed'`;

async function skipPauses() {
  await sql(`UPDATE pgboss.job SET start_after = now() WHERE ${UNFINISHED}`);
  return sql(`SELECT id FROM pgboss.job WHERE ${UNFINISHED}`);
}

/** Waits until no push is left to send or to retry. */
export const runQueue = () => expect.poll(skipPauses, { timeout: 50_000 }).toEqual([]);

export async function aListeningAttendee(platform: PushPlatform = 'ios') {
  const edition = await anEdition();
  const attendee = await anAttendee(edition);
  return { edition, attendee, token: await aPushToken(attendee, { platform }) };
}
