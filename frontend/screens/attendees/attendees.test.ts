import { screen, waitFor, within } from '@testing-library/react-native';
import { expectNoText, expectText, tap, type } from '@wellmet/test/app/actions';
import { aDoorPhone } from '@wellmet/test/app/door';
import { aDoor } from '@wellmet/test/builders/door';
import { anAttendee } from '@wellmet/test/builders/editions';

async function anOpenList() {
  const { edition } = await aDoor();
  const phone = await aDoorPhone(edition);
  await tap('Attendees');
  await expectText('Rita Duarte');
  return { edition, phone };
}

function expectOnRow(name: string, text: RegExp) {
  return waitFor(() =>
    expect(within(screen.getByRole('button', { name })).getByText(text)).toBeOnTheScreen(),
  );
}

async function add(email: string) {
  await tap('Add by e-mail');
  await type('E-mail', email);
  await tap('Send invitation');
}

test('a search narrows the list', async () => {
  await anOpenList();

  await type('Search name, company or e-mail', 'tejo');

  await expectNoText('Olga Organizer');
  await expectText('Rita Duarte');
});

test('someone who joins appears on the open list', async () => {
  const { edition } = await anOpenList();

  await anAttendee(edition, { name: 'Nuno New' });

  await expectText('Nuno New');
});

test('a mistyped address is pointed out and kept', async () => {
  await anOpenList();

  await add('ivo@');

  await expectText('Enter an e-mail address like you@company.com.');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ivo@');
});

test('someone added offline waits, and is invited once the phone is back online', async () => {
  const { phone } = await anOpenList();
  await phone.goOffline();
  await add('ivo@example.com');
  await expectText('Waiting to send');

  await phone.goOnline();

  await expectOnRow('ivo@example.com', /^Invited/);
});

test('an attendee is made an organizer', async () => {
  await anOpenList();

  await tap(/Rita Duarte/, 'Make organizer', 'Make organizer');

  await expectOnRow('Rita Duarte', /^Organizer/);
});

test('the last organizer is told why they cannot step down', async () => {
  await anOpenList();

  await tap(/Olga Organizer/, 'Remove organizer role', 'Remove organizer role');

  await expectText('An event needs an organizer. Appoint another one first.');
});

test('an attendee is removed', async () => {
  await anOpenList();

  await tap(/Rita Duarte/, 'Remove from event', 'Remove from event');

  await expectNoText('Rita Duarte');
});

test('an attendee is checked in from the list', async () => {
  await anOpenList();

  await tap(/Rita Duarte/, 'Check in at the entrance', 'Close');

  await expectOnRow('Rita Duarte', /^Checked in at/);
});
