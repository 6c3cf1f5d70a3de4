import { aCodeFor, anAddress, mailTo } from '@wellmet/test/builders/accounts';
import { invite } from '@wellmet/test/builders/door';
import { anEdition } from '@wellmet/test/builders/editions';
import { server, sql } from '@wellmet/test/server/setup';
import { afterEach, expect, test, vi } from 'vitest';
import { wakeInvitationWorker } from './worker.ts';

const { jobs, mailer, pool, settings } = server.parts;
const deliver = mailer.send;

afterEach(() => vi.restoreAllMocks());

const expectOneMail = ({ email }) => expect.poll(() => mailTo(email)).toHaveLength(1);

const expectToWait = ({ id }, atLeast = '-1 hour') =>
  expect
    .poll(() =>
      sql('SELECT FROM invitation_mails WHERE membership_id = $1 AND due_at > now() + $2', [
        id,
        atLeast,
      ]),
    )
    .toHaveLength(1);

test('an invitation says who invites, to what, and which address to sign in with', async () => {
  const invitation = await invite(await anEdition());

  await expectOneMail(invitation);

  const [{ text }] = await mailTo(invitation.email);
  expect(text).toMatch(
    /^Olga Organizer invited you to Freight Forum \(9\s?–\s?11 March 2027, Lisbon\)/,
  );
  expect(text).toContain(`sign in with ${invitation.email}`);
});

test('someone who is added twice is mailed once', async () => {
  const edition = await anEdition();
  const invitation = await invite(edition);
  await expectOneMail(invitation);

  await edition.organizer.post(`${edition.path}/attendees`).send({ email: invitation.email });

  await expect.poll(() => jobs.getQueueSize('send-invitations', { before: 'completed' })).toBe(0);
  await expectOneMail(invitation);
});

test('an invitation waits while the mail server is down, and is sent when it is back', async () => {
  const edition = await anEdition();
  const send = vi.spyOn(mailer, 'send').mockRejectedValue(new Error('connect ECONNREFUSED'));
  const invitation = await invite(edition);
  await expect
    .poll(() => send)
    .toHaveBeenCalledWith(expect.objectContaining({ to: invitation.email }));
  await expectToWait(invitation);

  send.mockRestore();
  await wakeInvitationWorker(pool, jobs);

  await expectOneMail(invitation);
});

test('an address that the mail server refuses holds up no other', async () => {
  const edition = await anEdition();
  const refused = Object.assign(new Error('No such user'), { command: 'RCPT TO' });
  vi.spyOn(mailer, 'send').mockImplementation((mail) =>
    mail.to === 'gone@example.com' ? Promise.reject(refused) : deliver(mail),
  );

  await expectToWait(await invite(edition, { email: 'gone@example.com' }), '5 hours');

  const other = await invite(edition);

  await expectOneMail(other);
});

test('slow invitations use one connection, and a sign-in code passes them', async () => {
  const edition = await anEdition();
  const held = [];
  const send = vi
    .spyOn(mailer, 'send')
    .mockImplementation((mail) =>
      mail.subject.includes('invited')
        ? new Promise((release) => held.push(release))
        : deliver(mail),
    );
  await Promise.all(Array.from({ length: 8 }, () => invite(edition)));
  await expect.poll(() => held).not.toEqual([]);

  await aCodeFor(anAddress());

  expect(held).toHaveLength(1);
  send.mockRestore();
  held[0]();
});

test("past an organizer's daily allowance, an invitation is mailed the next day", async () => {
  const edition = await anEdition();
  await expectOneMail(await invite(edition));
  await sql(`UPDATE rate_limits SET points = $1 WHERE key LIKE 'invitation-mails:%'`, [
    settings.INVITATIONS_PER_DAY,
  ]);

  const invitation = await invite(edition);
  await expectToWait(invitation, '23 hours');

  await sql('UPDATE rate_limits SET expire = 1');
  await sql(`UPDATE invitation_mails SET due_at = due_at - interval '24 hours'`);
  await wakeInvitationWorker(pool, jobs);
  await expectOneMail(invitation);
});
