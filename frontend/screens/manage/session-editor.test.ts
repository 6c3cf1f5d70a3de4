import { screen, waitFor } from '@testing-library/react-native';
import { control, expectNoText, expectText, tap, type } from '@wellmet/test/app/actions';
import { startEachTestInJanuary } from '@wellmet/test/app/clock';
import { during, openManage, pick } from '@wellmet/test/app/programme';
import { anEdition } from '@wellmet/test/builders/editions';
import { agendaOf, aRoom, aSession, aTrack } from '@wellmet/test/builders/programme';

startEachTestInJanuary();

const expectSessions = (edition, sessions) =>
  waitFor(async () => expect((await agendaOf(edition)).sessions).toMatchObject(sessions));

async function startNewSession() {
  const edition = await anEdition();
  const room = await aRoom(edition, { name: 'Tagus' });
  const phone = await openManage(edition);
  await expectText('No sessions yet');
  await tap('New session', /^Room:/, 'Tagus');
  await type('Title', 'Clinic');
  return { edition, room, phone };
}

test('a new session is saved with all that was entered', async () => {
  const { edition, room } = await startNewSession();
  const track = await aTrack(edition, { name: 'Borders' });

  await pick('Start time', '14:00');
  await tap(/^Track:/, 'Borders');
  await type('Speakers', 'Kwame Asante\n\nOkafor, Amara\n');
  await type('Capacity', '40');
  await tap('Save');

  await expectSessions(edition, [
    {
      ...during('14:00', '15:00'),
      title: 'Clinic',
      roomId: room.id,
      trackId: track.id,
      speakers: ['Kwame Asante', 'Okafor, Amara'],
      capacity: 40,
    },
  ]);
});

test('the end must follow the start', async () => {
  await startNewSession();

  await pick('End time', '08:00');
  await tap('Save');

  await expectText('The end must be after the start.');
});

test('a session from 23:30 to 00:30 on the last day saves', async () => {
  const { edition } = await startNewSession();

  await pick('Start date', '2027-03-11');
  await pick('Start time', '23:30');
  await tap('Save');

  await expectSessions(edition, [
    { startsAt: '2027-03-11T23:30:00.000Z', endsAt: '2027-03-12T00:30:00.000Z' },
  ]);
});

test('an overlap in the same room names the other session, and still saves', async () => {
  const { edition, room } = await startNewSession();
  await aSession(edition, { title: 'Keynote', roomId: room.id, ...during('09:30', '10:30') });

  await expectText(/Overlaps with “Keynote”, 09:30–10:30/);
  await tap('Save');

  await expectSessions(edition, [{ title: 'Clinic' }, { title: 'Keynote' }]);
});

test('a new restricted session leads on to its access list', async () => {
  await startNewSession();

  await tap(/^Restricted/, 'Save');

  expect(await control(/Allowed attendees/)).toBeOnTheScreen();
});

describe('a session added offline, in a room added on the spot', () => {
  async function addOffline() {
    const { edition, phone } = await startNewSession();
    await phone.goOffline();
    await tap('Add room');
    await type('Name', 'Douro');
    await tap('Add', 'Save');
    await expectText('Waiting to send');
    return { edition, phone };
  }

  test('is not on the agenda while it waits', async () => {
    await addOffline();

    await tap('Profile', 'Attendee side', 'Agenda');

    await expectText('No sessions yet');
  });

  test('reaches the server once the phone is online', async () => {
    const { edition, phone } = await addOffline();

    await phone.goOnline();

    await expectSessions(edition, [{ title: 'Clinic' }]);
    await expectNoText('Waiting to send');
  });

  test('stays at 09:00 if the zone is corrected while it waits', async () => {
    const { edition, phone } = await addOffline();
    await edition.organizer.patch(edition.path).send({ timezone: 'Asia/Tokyo' });

    await phone.goOnline();

    await expectSessions(edition, [{ startsAt: '2027-03-09T00:00:00.000Z' }]);
  });
});

describe('with the phone in Berlin and the edition in Los Angeles', () => {
  async function manageSession(times) {
    const edition = await anEdition({ timezone: 'America/Los_Angeles' });
    await aSession(edition, times);
    await openManage(edition);
    return edition;
  }
  const MORNING = { startsAt: '2027-04-17T18:00:00.000Z', endsAt: '2027-04-17T18:45:00.000Z' };
  const SECOND_HALF_PAST_ONE = {
    startsAt: '2027-11-07T09:30:00.000Z',
    endsAt: '2027-11-07T11:00:00.000Z',
  };

  test('18:00 UTC shows 11:00 in the list and in the picker', async () => {
    await manageSession(MORNING);

    await expectText('11:00');
    await tap(/^Opening keynote/, 'Start time: 11:00');

    expect(screen.getByLabelText('Picker')).toHaveDisplayValue('11:00');
  });

  test.each([MORNING, SECOND_HALF_PAST_ONE])('saving does not move $startsAt', async (times) => {
    const edition = await manageSession(times);
    await tap(/^Opening keynote/);

    await type('Title', 'Renamed');
    await tap('Save');

    await expectSessions(edition, [{ title: 'Renamed', ...times }]);
  });
});

test('saving keeps what another organizer changed meanwhile', async () => {
  const edition = await anEdition();
  const session = await aSession(edition);
  await openManage(edition);
  await tap(/^Opening keynote/);
  await edition.organizer.patch(`${edition.path}/sessions/${session.id}`).send({ capacity: 12 });

  await type('Title', 'Renamed');
  await tap('Save');

  await expectSessions(edition, [{ title: 'Renamed', capacity: 12 }]);
});

test('a session is deleted after a question', async () => {
  const edition = await anEdition();
  await aSession(edition);
  await openManage(edition);

  await tap(/^Opening keynote/, 'Delete session');
  await expectText('Delete “Opening keynote”?');
  await tap('Delete session');

  await expectSessions(edition, []);
});
