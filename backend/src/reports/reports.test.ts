import { randomUUID } from 'node:crypto';
import { aUser } from '@wellmet/test/builders/accounts';
import { aDirectThread, aSharedChannel, reportsOf, say } from '@wellmet/test/builders/chat';
import { anAttendee, anEdition, join } from '@wellmet/test/builders/editions';
import { aListener } from '@wellmet/test/server/sockets';
import { expect, test } from 'vitest';

const report = (reporter, { id }, details = {}) =>
  reporter.post('/reports').send({ userId: id, ...details });

const countsIn = (...editions) =>
  Promise.all(editions.map(async (edition) => (await reportsOf(edition)).length));

test('organizers see a reported post and the note, but not who reported it', async () => {
  const { edition, rita, marta, general } = await aSharedChannel();
  const messageId = await say(marta, general, 'Buy pallets');

  await report(rita, marta, { messageId, note: 'Spam' });

  expect(await reportsOf(edition)).toEqual([
    {
      id: expect.any(String),
      createdAt: expect.any(String),
      reported: { name: 'Marta Oliveira', company: 'Verde Foods', isMember: true },
      message: { body: 'Buy pallets', channelName: 'General', removed: false },
      note: 'Spam',
    },
  ]);
});

test('a report about a direct message goes to the edition met, whichever is open', async () => {
  const { edition, rita, marta, thread } = await aDirectThread();
  const later = await anEdition();
  await Promise.all([join(rita, later), join(marta, later)]);
  const messageId = await say(marta, thread, 'Buy pallets');

  await report(rita, marta, { messageId, editionId: later.id });

  expect(await countsIn(edition, later)).toEqual([1, 0]);
});

test('a report about a person goes to the edition that it was made in', async () => {
  const { edition, rita, marta } = await aDirectThread();
  const later = await anEdition();
  await Promise.all([join(rita, later), join(marta, later)]);

  await report(rita, marta, { editionId: later.id });

  expect(await countsIn(edition, later)).toEqual([0, 1]);
});

test('a report about a contact who is not at the open edition goes to the edition met', async () => {
  const { edition, rita, marta } = await aDirectThread();
  const later = await anEdition();
  await join(rita, later);

  await report(rita, marta, { editionId: later.id });

  expect(await countsIn(edition, later)).toEqual([1, 0]);
});

test('an organizer neither sees nor hears of a report about themselves', async () => {
  const { edition, rita, general } = await aSharedChannel();
  const messageId = await say(edition.organizer, general, 'Buy pallets');
  const organizer = await aListener(edition.organizer);

  await report(rita, edition.organizer, { messageId }).expect(204);

  await organizer.hearEverything();
  expect([await reportsOf(edition), organizer.changes]).toEqual([[], []]);
});

test('blocking someone does not stop their queued report about a message', async () => {
  const { edition, rita, marta, thread } = await aDirectThread();
  const messageId = await say(marta, thread, 'Something vile');
  await marta.put(`/blocks/${rita.id}`);

  await report(rita, marta, { messageId });

  expect(await countsIn(edition)).toEqual([1]);
});

test("reporting is no way to show organizers someone else's direct message", async () => {
  const { edition, marta, thread } = await aDirectThread();
  const messageId = await say(marta, thread, 'Between us');

  expect((await report(edition.organizer, marta, { messageId })).status).toBe(404);
});

test('reporting is no way to learn that an unseen person attends', async () => {
  const { edition, rita } = await aSharedChannel();
  const unseen = await anAttendee(edition, { visibility: 'nobody' });

  expect((await report(rita, unseen)).status).toBe(404);
});

test('a retried report is kept once', async () => {
  const { edition, rita, marta } = await aSharedChannel();
  const id = randomUUID();
  await report(rita, marta, { id });

  await report(rita, marta, { id }).expect(204);

  expect(await countsIn(edition)).toEqual([1]);
});

test('the 21st open report in a day is refused', async () => {
  const { rita, marta } = await aSharedChannel();
  for (let count = 0; count < 20; count += 1) await report(rita, marta).expect(204);

  expect((await report(rita, marta)).body.error.code).toBe('daily-limit');
});

test("without OPERATOR_EMAIL, the operator's address is the one that mail comes from", async () => {
  const { body } = await (await aUser()).get('/operator');

  expect(body).toEqual({ email: 'hello@wellmet.example' });
});
