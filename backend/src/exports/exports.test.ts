import { aUser } from '@wellmet/test/builders/accounts';
import { aDoor, aScan, at, invite, sendScans } from '@wellmet/test/builders/door';
import { anEdition } from '@wellmet/test/builders/editions';
import { aSession } from '@wellmet/test/builders/programme';
import { expect, test } from 'vitest';

async function exported({ organizer, path }, kind) {
  return (await organizer.get(`${path}/exports/${kind}`).expect(200)).body.items;
}

test('the attendee list has everyone, with their time at the entrance', async () => {
  const { edition, rita } = await aDoor();
  await sendScans(edition, aScan(rita, { at: at('09:12') }));

  expect(await exported(edition, 'attendees')).toMatchObject([
    { name: 'Olga Organizer', role: 'organizer', checkedInAt: null },
    { name: 'Rita Duarte', company: 'Tejo Transport', email: rita.email, checkedInAt: at('09:12') },
  ]);
});

test('an invited person is exported as typed, never with their account’s profile', async () => {
  const edition = await anEdition();
  const { email } = await aUser({ name: 'Private Name', company: 'Private Company' });
  await invite(edition, { email, name: 'As Typed' });

  const [invited] = await exported(edition, 'attendees');

  expect(invited).toMatchObject({ name: 'As Typed', company: '', joinedAt: null });
});

test('attendance counts each person once', async () => {
  const { edition, rita } = await aDoor();
  const { id: sessionId } = await aSession(edition, { title: 'Keynote', capacity: 600 });
  await sendScans(edition, aScan(rita, { sessionId }), aScan(rita, { sessionId }));

  expect(await exported(edition, 'attendance')).toMatchObject([
    { session: 'Keynote', capacity: 600, attended: 1 },
  ]);
});

test('attendance lists a session that nobody came to', async () => {
  const { edition } = await aDoor();
  await aSession(edition, { title: 'Panel' });

  expect(await exported(edition, 'attendance')).toMatchObject([{ session: 'Panel', attended: 0 }]);
});

test('session check-ins say who came to which session, and leave out the entrance', async () => {
  const { edition, rita } = await aDoor();
  const { id: sessionId } = await aSession(edition, { title: 'Keynote' });
  await sendScans(edition, aScan(rita), aScan(rita, { sessionId, at: at('09:58') }));

  expect(await exported(edition, 'session-check-ins')).toMatchObject([
    { session: 'Keynote', name: 'Rita Duarte', checkedInAt: at('09:58') },
  ]);
});
