import { randomUUID } from 'node:crypto';
import {
  anAnnouncement,
  pushesTo,
  relayCounts,
  ROOM_CHANGE,
} from '@wellmet/test/builders/announcements';
import { anEdition } from '@wellmet/test/builders/editions';
import { aListeningAttendee, runQueue } from '@wellmet/test/server/push';
import { sql } from '@wellmet/test/server/setup';
import { expect, test } from 'vitest';

test.each(['ios', 'android'])('a phone on %s gets the text and what to open', async (platform) => {
  const { edition, token } = await aListeningAttendee(platform);

  const { id } = await anAnnouncement(edition, { push: true });
  await runQueue();

  expect(await pushesTo(token)).toMatchObject([
    { ...ROOM_CHANGE, data: { editionId: edition.id, announcementId: id } },
  ]);
});

test('with "Send push" off, nothing is sent', async () => {
  const { edition, token } = await aListeningAttendee();

  await anAnnouncement(edition, { push: false });
  await runQueue();

  expect(await pushesTo(token)).toEqual([]);
});

test('another edition’s members get nothing', async () => {
  const { token } = await aListeningAttendee();

  await anAnnouncement(await anEdition(), { push: true });
  await runQueue();

  expect(await pushesTo(token)).toEqual([]);
});

test('a phone whose sign-in has expired gets nothing', async () => {
  const { edition, attendee, token } = await aListeningAttendee();
  await sql('UPDATE sign_ins SET expires_at = now() WHERE user_id = $1', [attendee.id]);

  await anAnnouncement(edition, { push: true });
  await runQueue();

  expect(await pushesTo(token)).toEqual([]);
});

test('a repeated post notifies once', async () => {
  const { edition, token } = await aListeningAttendee();
  const id = randomUUID();

  await anAnnouncement(edition, { id, push: true });
  await anAnnouncement(edition, { id, push: true });
  await runQueue();

  expect(await pushesTo(token)).toHaveLength(1);
});

test.each(['ios', 'android'])(
  'the heaviest announcement fits a payload on %s',
  async (platform) => {
    const { edition, token } = await aListeningAttendee(platform);
    const sixBytes = '\u0001';

    await anAnnouncement(edition, {
      title: sixBytes.repeat(80),
      body: sixBytes.repeat(1000),
      push: true,
    });
    await runQueue();

    expect(await pushesTo(token)).toHaveLength(1);
  },
);

test('a long body is cut between characters', async () => {
  const { edition, token } = await aListeningAttendee();

  await anAnnouncement(edition, { body: '🚚'.repeat(500), push: true });
  await runQueue();

  expect(await pushesTo(token)).toMatchObject([{ body: `${'🚚'.repeat(399)}…` }]);
});

test('2,600 Android phones are all reached within the relay’s limits', async () => {
  const edition = await anEdition();
  await sql(
    `WITH people AS (
       INSERT INTO users (email)
       SELECT random_token() || '@example.com' FROM generate_series(1, 2600) RETURNING id
     ),
     members AS (INSERT INTO memberships (edition_id, user_id) SELECT $1, id FROM people),
     phones AS (
       INSERT INTO sign_ins (user_id, token_hash, expires_at)
       SELECT id, random_token(), 'infinity' FROM people RETURNING id
     )
     INSERT INTO push_tokens (sign_in_id, token, platform)
     SELECT id, random_token(), 'android' FROM phones`,
    [edition.id],
  );
  const before = await relayCounts();

  await anAnnouncement(edition, { push: true });
  await runQueue();

  expect((await relayCounts()).delivered - before.delivered).toBe(2600);
});
