import { waitFor } from '@testing-library/react-native';
import { expectText, switchToOrganizerSide, tap } from '@wellmet/test/app/actions';
import { aPhoneOf } from '@wellmet/test/app/phone';
import { aBadgeHolder, aScan, at, invite, sendScans } from '@wellmet/test/builders/door';
import { anEdition } from '@wellmet/test/builders/editions';
import { attendeesFrom } from '@wellmet/test/builders/imports';
import { aRoom, aSession } from '@wellmet/test/builders/programme';

async function openExport(edition) {
  const phone = aPhoneOf(edition.organizer);
  await phone.open(edition);
  await switchToOrganizerSide();
  await tap('Metrics', 'Export');
  return phone;
}

async function sharedText(edition, choice) {
  const { files } = await openExport(edition);
  await tap(choice, 'Share CSV file');
  await waitFor(() => expect(files.shared).toHaveLength(1));
  return files.shared[0].text;
}

test('the attendee list gives check-in times in the event’s zone', async () => {
  const edition = await anEdition({ timezone: 'America/New_York' });
  await sendScans(edition, aScan(await aBadgeHolder(edition), { at: at('14:12') }));

  expect(await sharedText(edition, /^Attendee list/)).toContain('2024-01-09 09:12');
});

test('a company that looks like a formula stays text', async () => {
  const edition = await anEdition();
  await invite(edition, { company: '=2*3' });

  expect(await sharedText(edition, /^Attendee list/)).toContain(`"'=2*3"`);
});

test('the attendee list imports again as it was', async () => {
  const edition = await anEdition();
  const person = { email: 'ines@example.com', name: 'Brandão, Inês', company: '=2*3' };
  await invite(edition, person);

  const { people } = await attendeesFrom(await sharedText(edition, /^Attendee list/));

  expect(people).toContainEqual(person);
});

test('attendance has a row for each session', async () => {
  const edition = await anEdition();
  const room = await aRoom(edition, { name: 'Hall' });
  await aSession(edition, { title: 'Keynote', roomId: room.id, capacity: 600 });

  expect((await sharedText(edition, /^Attendance by session/)).split('\r\n')).toEqual([
    '\uFEFFSession,Start,End,Room,Track,Capacity,Attended',
    'Keynote,2027-03-09 10:00,2027-03-09 11:00,Hall,,600,0',
  ]);
});

test('offline, an export says that it needs a connection', async () => {
  const phone = await openExport(await anEdition());
  await phone.goOffline();

  await tap('Share CSV file');

  await expectText(/needs a connection/);
});
