import { anAddress, mailTo } from '@wellmet/test/builders/accounts';
import { aBadgeHolder, attendeesOf, remove } from '@wellmet/test/builders/door';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { attendeesFrom, importAttendees, inviteesOf, lines } from '@wellmet/test/builders/imports';
import { server, sql } from '@wellmet/test/server/setup';
import { expect, test } from 'vitest';

const HEADER = 'Email,Name,Company';
const ANA = 'ana@example.com,Ana Reis,Tejo';

test('a preview lists who would be added', async () => {
  const { addedRows } = await attendeesFrom(lines(HEADER, ANA), { preview: true });

  expect(addedRows).toMatchObject([
    { row: 2, title: 'Ana Reis', details: ['ana@example.com', 'Tejo'] },
  ]);
});

test('a preview adds nobody', async () => {
  expect((await attendeesFrom(lines(HEADER, ANA), { preview: true })).people).toEqual([]);
});

test('importing again adds nobody', async () => {
  const edition = await anEdition();
  await importAttendees(edition, lines(HEADER, ANA));

  const report = await importAttendees(edition, lines(HEADER, ANA));

  expect(report).toMatchObject({ added: 0, updated: 0, unchanged: 1, skipped: [] });
});

test('importing again queues no second e-mail', async () => {
  const edition = await anEdition();
  const email = anAddress();
  await importAttendees(edition, email);
  await expect.poll(() => mailTo(email)).toHaveLength(1);

  await importAttendees(edition, email);

  const mails = await sql('SELECT due_at FROM invitation_mails WHERE organizer_id = $1', [
    edition.organizer.id,
  ]);
  expect(mails).toEqual([{ due_at: null }]);
});

test('two imports at once add each person once', async () => {
  const edition = await anEdition();

  const reports = await Promise.all([1, 2].map(() => importAttendees(edition, lines(HEADER, ANA))));

  expect(reports.map(({ added }) => added).sort()).toEqual([0, 1]);
});

test('an address imported with capitals and signed in without them is one attendee', async () => {
  const edition = await anEdition();
  await importAttendees(edition, 'JohnDoe@example.com');

  await anAttendee(edition, { email: 'johndoe@example.com' });

  expect(await attendeesOf(edition, { q: 'johndoe' })).toMatchObject([{ invited: false }]);
});

test('a repeated address is skipped, naming the row that it repeats', async () => {
  const { skipped } = await attendeesFrom(lines(HEADER, ANA, ' ANA@example.com ,Guest,'));

  expect(skipped).toMatchObject([{ row: 3, reason: 'It repeats the address in row 2.' }]);
});

test('someone who cancelled and booked again is added', async () => {
  const file = lines('Email,Status', 'ana@example.com,cancelled', 'ana@example.com,paid');

  expect((await attendeesFrom(file)).added).toBe(1);
});

test('a corrected file updates an invitation, and its empty cells erase nothing', async () => {
  const edition = await anEdition();
  await importAttendees(edition, lines(HEADER, ANA));

  await importAttendees(edition, lines(HEADER, 'ana@example.com,Ana dos Reis,'));

  expect(await inviteesOf(edition)).toMatchObject([{ name: 'Ana dos Reis', company: 'Tejo' }]);
});

test('a file does not change someone who has joined', async () => {
  const edition = await anEdition();
  const { email } = await anAttendee(edition, { name: 'Rita Duarte' });

  const report = await importAttendees(edition, lines(HEADER, `${email},Someone Else,`));

  expect(report).toMatchObject({ added: 0, updated: 0, unchanged: 1 });
});

test('someone whom an organizer removed is skipped', async () => {
  const edition = await anEdition();
  const { email, attendeeId } = await aBadgeHolder(edition);
  await remove(edition, attendeeId);

  expect(await importAttendees(edition, email)).toMatchObject({
    added: 0,
    skipped: [{ row: 1, reason: expect.stringContaining('An organizer removed this person') }],
  });
});

test('a name that is too long skips its row, and says the limit', async () => {
  const { skipped } = await attendeesFrom(lines(HEADER, `ana@example.com,${'a'.repeat(121)},`));

  expect(skipped).toMatchObject([{ reason: 'Check the name. Use at most 120 characters.' }]);
});

test('a preview says when the invitations will take more than a day', async () => {
  const length = server.parts.settings.INVITATIONS_PER_DAY + 1;

  const { warnings } = await attendeesFrom(Array.from({ length }, anAddress).join('\n'), {
    preview: true,
  });

  expect(warnings).toEqual([expect.stringContaining('You can send 5,000 invitations a day')]);
});
