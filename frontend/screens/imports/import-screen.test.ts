import { screen } from '@testing-library/react-native';
import { expectText, switchToOrganizerSide, tap, type } from '@wellmet/test/app/actions';
import { aPhoneOf } from '@wellmet/test/app/phone';
import { anEdition } from '@wellmet/test/builders/editions';
import { importAgenda, inviteesOf, lines, sessionsOf } from '@wellmet/test/builders/imports';

const GUESTS = lines(
  'Name,Email,Status',
  'Ana Reis,ana@example.com,paid',
  'Bo Lind,bo@example.com,declined',
);
const AGENDA = lines('Title,Date,Time', 'Keynote,9 March,09:00-10:00');

async function openImportFrom(tab) {
  const edition = await anEdition();
  const phone = aPhoneOf(edition.organizer);
  await phone.open(edition);
  await switchToOrganizerSide();
  await tap(tab, 'Import');

  async function choose(content) {
    phone.files.offer('export.csv', content);
    await tap('Choose a file');
  }
  return { edition, phone, choose };
}

test('a preview shows who would be added, and adds nobody', async () => {
  const { edition, choose } = await openImportFrom('Attendees');

  await choose(GUESTS);

  await expectText('Ana Reis');
  expect(await inviteesOf(edition)).toEqual([]);
});

test('a skipped row is shown with its number and reason', async () => {
  const { choose } = await openImportFrom('Attendees');
  await choose(GUESTS);

  await tap('1 to skip');

  await expectText('Row 3');
  await expectText('The status is “declined”.');
});

test('imported people are on the attendee list on going back to it', async () => {
  const { choose } = await openImportFrom('Attendees');
  await choose(GUESTS);

  await tap('Import now', 'Done');

  await expectText('Ana Reis');
});

test('imported sessions are in Manage on going back to it', async () => {
  const { choose } = await openImportFrom('Manage');
  await choose(AGENDA);

  await tap('Import now', 'Done');

  await expectText(/Keynote/);
});

test('pasted addresses are imported', async () => {
  const { edition } = await openImportFrom('Attendees');
  await tap('Paste addresses');
  await type('E-mail addresses', 'Zoë Lind <zoe@example.com>');

  await tap('Preview', 'Import now', 'Done');

  expect(await inviteesOf(edition)).toMatchObject([{ email: 'zoe@example.com', name: 'Zoë Lind' }]);
});

test('offline, a paste says that it needs a connection and is kept', async () => {
  const { phone } = await openImportFrom('Attendees');
  await tap('Paste addresses');
  await type('E-mail addresses', 'ana@example.com');
  await phone.goOffline();

  await tap('Preview');

  await expectText(/needs a connection/);
  expect(screen.getByDisplayValue('ana@example.com')).toBeOnTheScreen();
});

test('leaving with pasted addresses asks first', async () => {
  await openImportFrom('Attendees');
  await tap('Paste addresses');
  await type('E-mail addresses', 'ana@example.com');

  await tap('Back');

  await expectText('Discard your changes?');
});

test('a column chosen in the preview holds for the import', async () => {
  const { edition, choose } = await openImportFrom('Manage');
  await choose(AGENDA.replace('Title', 'Onderwerp'));

  await tap(/^Columns/, 'Title: None', /^Onderwerp/, 'Update preview', 'Import now', 'Done');

  expect(await sessionsOf(edition)).toMatchObject([{ title: 'Keynote' }]);
});

test('a moved session shows its old time in the event’s zone, not the phone’s', async () => {
  const { edition, choose } = await openImportFrom('Manage');
  await importAgenda(edition, AGENDA);

  await choose(AGENDA.replace('09:00', '09:30'));

  await expectText('Start was Tue 9 Mar, 09:00');
});

test('a file that changes nothing cannot be confirmed', async () => {
  const { edition, choose } = await openImportFrom('Manage');
  await importAgenda(edition, AGENDA);

  await choose(AGENDA);

  expect(await screen.findByRole('button', { name: 'Import now' })).toBeDisabled();
});

test('a refused file shows the cause', async () => {
  const { choose } = await openImportFrom('Attendees');

  await choose(AGENDA);

  await expectText(/No e-mail addresses were found/);
});

test('a file over the limit is refused without being sent', async () => {
  const { phone, choose } = await openImportFrom('Attendees');
  await phone.goOffline();

  await choose(new Uint8Array(21 * 2 ** 20));

  await expectText('That file is larger than the limit of 20 MB.');
});

test('of thousands of skipped rows, only those in view are drawn', async () => {
  const { choose } = await openImportFrom('Attendees');
  await choose('ana@example.com\n'.repeat(5001));

  await tap('5,000 to skip');

  expect((await screen.findAllByText(/^Row \d+$/)).length).toBeLessThan(50);
});
