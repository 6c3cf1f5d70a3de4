import {
  anAnnouncement,
  aPushToken,
  feedOf,
  pushesTo,
  reachOf,
  relayCounts,
  setRelayFaults,
} from '@wellmet/test/builders/announcements';
import { anAttendee } from '@wellmet/test/builders/editions';
import { aListeningAttendee, runQueue } from '@wellmet/test/server/push';
import { afterEach, expect, test } from 'vitest';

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
