import { waitFor } from '@testing-library/react-native';
import { expectNoText, expectText, tap } from '@wellmet/test/app/actions';
import { startEachTestInJanuary } from '@wellmet/test/app/clock';
import { aPhoneOf, aPhoneOnFakeApi } from '@wellmet/test/app/phone';
import { shownMap } from '@wellmet/test/app/programme';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { agendaOf, aMap, aRoom, aSession } from '@wellmet/test/builders/programme';

startEachTestInJanuary();

async function aMappedEdition() {
  const edition = await anEdition();
  const room = await aRoom(edition, { name: 'Tagus', mapX: 0.25, mapY: 0.5 });
  await aSession(edition, { title: 'In Tagus', roomId: room.id });
  await aSession(edition, { title: 'Elsewhere' });
  return { ...edition, mapImageUrl: await aMap(edition) };
}

const expectKept = ({ imageStore }, urls) =>
  waitFor(() => expect([...imageStore.images.keys()]).toEqual(urls));

async function arriveAt(edition) {
  const attendee = await anAttendee(edition);
  const phone = aPhoneOf(attendee);
  await phone.open(edition);
  await expectKept(phone, [edition.mapImageUrl]);
  return { phone, attendee };
}

test.each([
  ['its pin', ['Tagus']],
  ['the room list', ['Rooms', /^Tagus/]],
])('a room’s sessions open from %s', async (_from, taps) => {
  await arriveAt(await aMappedEdition());

  await tap('Agenda', 'Map', ...taps);

  await expectText('In Tagus');
  await expectNoText('Elsewhere');
});

test('a session leads to the map', async () => {
  await arriveAt(await aMappedEdition());

  await tap('Agenda', /^In Tagus/, 'Show on the map');

  expect(await shownMap()).toBeOnTheScreen();
});

test('agenda and map work offline after a cold start, though they were never opened', async () => {
  const edition = await aMappedEdition();
  const { phone } = await arriveAt(edition);
  await phone.goOffline();

  await phone.restart();

  await tap('Agenda');
  await expectText('In Tagus');
  await tap('Map');
  expect((await shownMap()).props.source).toEqual([{ uri: `file://${edition.mapImageUrl}` }]);
});

describe('the image on the phone', () => {
  test('gives way to the one that replaces it', async () => {
    const edition = await aMappedEdition();
    const { phone } = await arriveAt(edition);

    const newUrl = await aMap(edition);

    await expectKept(phone, [newUrl]);
  });

  test('is erased on leaving the event', async () => {
    const edition = await aMappedEdition();
    const { phone, attendee } = await arriveAt(edition);

    await attendee.delete(`${edition.path}/membership`);

    await expectKept(phone, []);
  });

  test('is erased on signing out', async () => {
    const { phone, attendee } = await arriveAt(await aMappedEdition());

    await attendee.post('/auth/sign-out');

    await expectKept(phone, []);
  });

  test('is never a Wi-Fi login page', async () => {
    const agenda = await agendaOf(await aMappedEdition());
    const phone = aPhoneOnFakeApi();
    phone.api.routes['GET /editions/:editionId/agenda'] = () => agenda;
    phone.api.routes['GET /images/:imageId'] = () => new Response('<h1>Venue Wi-Fi</h1>');
    await phone.open();

    await tap('Agenda', 'Map');

    await expectText('This could not be loaded');
    await expectKept(phone, []);
  });
});
