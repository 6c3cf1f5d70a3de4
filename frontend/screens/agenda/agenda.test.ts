import { screen } from '@testing-library/react-native';
import { control, expectNoText, expectText, tap, type } from '@wellmet/test/app/actions';
import { startEachTestInJanuary } from '@wellmet/test/app/clock';
import { during, openAgenda } from '@wellmet/test/app/programme';
import { anEdition } from '@wellmet/test/builders/editions';
import { aRoom, aSession, aTrack } from '@wellmet/test/builders/programme';

startEachTestInJanuary();

async function aTwoDayEdition() {
  const edition = await anEdition();
  const { id: trackId } = await aTrack(edition, { name: 'Borders' });
  await aSession(edition, { title: 'Customs clinic', trackId });
  await aSession(edition, { title: 'Lunch', ...during('12:00', '13:00') });
  await aSession(edition, {
    title: 'Closing',
    speakers: ['Søren Nyborg'],
    ...during('16:00', '17:00', '10'),
  });
  return edition;
}

test('a row tells the title, the lock, the time, the room and the speakers', async () => {
  const edition = await anEdition();
  const { id: roomId } = await aRoom(edition, { name: 'Tagus' });
  await aSession(edition, {
    title: 'Round table',
    roomId,
    speakers: ['Ana', 'Bo'],
    restricted: true,
  });

  await openAgenda(edition);

  expect(
    await control('Round table · Restricted · 10:00 to 11:00 · Tagus · Ana, Bo'),
  ).toBeOnTheScreen();
});

test('a day chip shows that day alone', async () => {
  await openAgenda(await aTwoDayEdition());

  await tap('Wednesday 10 March');

  await expectText('Closing');
  await expectNoText('Lunch');
});

test('the track filter survives opening a session', async () => {
  await openAgenda(await aTwoDayEdition());
  await tap('Tracks', 'Borders', 'Done');

  await tap(/^Customs clinic/, 'Back');

  expect(await control('1 track')).toBeSelected();
  expect(screen.queryByText('Lunch')).toBeNull();
});

test('a filter on a track that is then deleted hides nothing', async () => {
  const edition = await aTwoDayEdition();
  const track = await aTrack(edition, { name: 'Rail' });
  await openAgenda(edition);
  await tap('Tracks', 'Rail', 'Done');
  await expectText('No sessions in these tracks');

  await edition.organizer.delete(`${edition.path}/tracks/${track.id}`);

  await expectText('Lunch');
});

test('search finds a speaker on another day, without the accents', async () => {
  await openAgenda(await aTwoDayEdition());
  await tap('Search');

  await type('Title, speaker or room', 'soren');

  await expectText('Closing');
  await expectNoText('Lunch');
});

test('"My schedule" shows only what I saved', async () => {
  await openAgenda(await aTwoDayEdition());

  await tap(/^Lunch/, 'Add to my schedule', 'Back', 'My schedule');

  await expectText('Lunch');
  await expectNoText('Customs clinic');
});

test('a session saved offline is still saved after a restart', async () => {
  const { phone } = await openAgenda(await aTwoDayEdition());
  await expectText('Lunch');
  await phone.goOffline();
  await tap('Add Lunch to my schedule');

  await phone.restart();

  await tap('Agenda');
  expect(await control('Remove Lunch from my schedule')).toBeOnTheScreen();
});
