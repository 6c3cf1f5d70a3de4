import { anAddress, mailTo } from '@wellmet/test/builders/accounts';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { server } from '@wellmet/test/server/setup';
import { expect, test } from 'vitest';
import { inTransaction } from '../db/query.ts';
import { inviteMany } from './inviting.ts';

test('an invitation is mailed once', async () => {
  const edition = await anEdition();
  const member = await anAttendee(edition);
  const email = anAddress();
  const invitees = [email, email, member.email].map((email) => ({ email, name: '', company: '' }));
  const organizer = { userId: edition.organizer.id, editionId: edition.id };
  const { pool, jobs } = server.parts;

  const added = await inTransaction(pool, (db) => inviteMany(db, jobs, organizer, invitees));

  expect(added).toHaveLength(1);
  await expect
    .poll(() => mailTo(email))
    .toMatchObject([{ subject: 'You are invited to Freight Forum' }]);
});
