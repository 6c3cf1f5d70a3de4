import { randomUUID } from 'node:crypto';
import {
  anAnnouncement,
  aPushToken,
  feedOf,
  pushesTo,
  reachOf,
  relayCounts,
  ROOM_CHANGE,
  setRelayFaults,
} from '@wellmet/test/builders/announcements';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { sql } from '@wellmet/test/server/setup';
import { afterEach, expect, test } from 'vitest';

const UNFINISHED = `name = 'send-push' AND state < 'completed'`;

async function skipPauses() {
  await sql(`UPDATE pgboss.job SET start_after = now() WHERE ${UNFINISHED}`);
  return sql(`SELECT id FROM pgboss.job WHERE ${UNFINISHED}`);
}

/** Waits until no push is left to send or to retry. */
const runQueue = () => expect.poll(skipPauses, { timeout: 50_000 }).toEqual([]);

async function aListeningAttendee(platform = 'ios') {
  const edition = await anEdition();
  const attendee = await anAttendee(edition);
  return { edition, attendee, token: await aPushToken(attendee, { platform }) };
}

/** Posts with push on, and waits until the relay has been tried with these faults. */
async function aFailedPush(edition, faults) {
  await setRelayFaults(faults);
  const { requests } = await relayCounts();
  const announcement = await anAnnouncement(edition, { push: true });
  await expect.poll(async () => (await relayCounts()).requests).toBeGreaterThan(requests);
  return announcement;
}

async function letRelayRecover() {
  await setRelayFaults({});
  await runQueue();
}

afterEach(letRelayRecover);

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

test('with the relay down, the announcement still posts', async () => {
  const { edition } = await aListeningAttendee();

  const announcement = await aFailedPush(edition, { isDown: true });

  expect(await feedOf(edition)).toEqual([announcement]);
});

test('the push arrives once the relay is back', async () => {
  const { edition, token } = await aListeningAttendee();
  await aFailedPush(edition, { isDown: true });

  await letRelayRecover();

  expect(await pushesTo(token)).toHaveLength(1);
});

test('a relay that stays down is given up on after ten retries', async () => {
  const { edition } = await aListeningAttendee();
  const before = await relayCounts();

  await aFailedPush(edition, { isDown: true });
  await runQueue();

  expect((await relayCounts()).requests - before.requests).toBe(11);
});

test('a retry goes only to the phones that failed', async () => {
  const { edition, token } = await aListeningAttendee();
  const unlucky = await aPushToken(await anAttendee(edition));
  await aFailedPush(edition, { errors: { [unlucky]: 'ServiceUnavailable' } });

  await letRelayRecover();

  expect([(await pushesTo(token)).length, (await pushesTo(unlucky)).length]).toEqual([1, 1]);
});

test('a retry skips someone who has left the event meanwhile', async () => {
  const { edition, attendee, token } = await aListeningAttendee();
  await aFailedPush(edition, { isDown: true });

  await attendee.delete(`${edition.path}/membership`).expect(204);
  await letRelayRecover();

  expect(await pushesTo(token)).toEqual([]);
});

test('removing an announcement stops its retries', async () => {
  const { edition, token } = await aListeningAttendee();
  const { id } = await aFailedPush(edition, { isDown: true });

  await edition.organizer.delete(`${edition.path}/announcements/${id}`);
  await letRelayRecover();

  expect(await pushesTo(token)).toEqual([]);
});

test.each([
  ['ios', 'Unregistered'],
  ['ios', 'BadDeviceToken'],
  ['android', 'Requested entity was not found.'],
])('a token that %s answers with "%s" is dropped', async (platform, error) => {
  const { edition, token } = await aListeningAttendee(platform);

  await aFailedPush(edition, { errors: { [token]: error } });
  await runQueue();

  expect(await reachOf(edition)).toMatchObject({ peopleWithPush: 0 });
});
