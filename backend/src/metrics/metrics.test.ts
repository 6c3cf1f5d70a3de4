import { aDirectThread, generalOf, say } from '@wellmet/test/builders/chat';
import { aDoor, aScan, invite, metricsOf, sendScans } from '@wellmet/test/builders/door';
import { anAttendee, anEdition, join } from '@wellmet/test/builders/editions';
import { aConnectedPair, ask } from '@wellmet/test/builders/networking';
import { aSession } from '@wellmet/test/builders/programme';
import { expect, test } from 'vitest';

async function hoursAfterArrivals(timezone, ...instants) {
  const edition = await anEdition({ timezone });
  for (const at of instants) {
    await sendScans(edition, aScan({}, { attendeeId: (await invite(edition)).id, at }));
  }
  return (await metricsOf(edition)).checkInsPerHour;
}

test('"registered" includes the invited', async () => {
  const { edition } = await aDoor();
  await invite(edition);

  expect(await metricsOf(edition)).toMatchObject({ registered: 3, invited: 1 });
});

test('someone who is scanned twice is checked in once', async () => {
  const { edition, rita } = await aDoor();

  await sendScans(edition, aScan(rita), aScan(rita));

  expect((await metricsOf(edition)).checkedIn).toBe(1);
});

test('a session scan counts for that session, and not for the entrance', async () => {
  const { edition, rita } = await aDoor();
  const { id } = await aSession(edition, { capacity: 24 });

  await sendScans(edition, aScan(rita, { sessionId: id }));

  expect(await metricsOf(edition)).toMatchObject({
    checkedIn: 0,
    sessions: [{ id, attended: 1, capacity: 24 }],
  });
});

test("hours are the edition's own, also in a zone that is half an hour off", async () => {
  const arrivals = ['2024-01-09T03:29:00Z', '2024-01-09T03:30:00Z', '2024-01-09T04:29:00Z'];

  expect(await hoursAfterArrivals('Asia/Calcutta', ...arrivals)).toEqual([
    { day: '2024-01-09', hour: 8, count: 1 },
    { day: '2024-01-09', hour: 9, count: 2 },
  ]);
});

test('an arrival after midnight belongs to the evening before', async () => {
  expect(await hoursAfterArrivals('Europe/Lisbon', '2024-01-10T00:30:00Z')).toEqual([
    { day: '2024-01-09', hour: 0, count: 1 },
  ]);
});

test('an unanswered request is not a connection', async () => {
  const { edition, rita } = await aConnectedPair();

  await ask(await anAttendee(edition), rita, edition).expect(200);

  expect((await metricsOf(edition)).connectionsMade).toBe(1);
});

test('a connection counts only for the edition where the pair met', async () => {
  const { rita, marta } = await aConnectedPair();
  const nextYear = await anEdition();

  for (const user of [rita, marta]) await join(user, nextYear);

  expect((await metricsOf(nextYear)).connectionsMade).toBe(0);
});

test("messages count the edition's channels and the threads of pairs who met there", async () => {
  const { edition, rita, thread } = await aDirectThread();
  const elsewhere = await anEdition({ organizer: rita });

  await say(rita, thread, 'One', 'Two');
  await say(rita, await generalOf(edition), 'Three');
  await say(rita, await generalOf(elsewhere), 'Not counted');

  expect((await metricsOf(edition)).messagesSent).toBe(3);
});
