import { act, waitFor } from '@testing-library/react-native';
import { control, expectText, holdUpCode, tap, type } from '@wellmet/test/app/actions';
import {
  aDoorPhone,
  aFakeDoorPhone,
  aGuest,
  aRosterUpdate,
  badgeOfGuest,
  GET_ROSTER,
  POST_SCANS,
} from '@wellmet/test/app/door';
import { aDoor, remove, setRole } from '@wellmet/test/builders/door';

const ROSTER_FILE = 'persist:roster-base';

async function sendChanges(phone, people) {
  phone.api.routes[GET_ROSTER] = () => aRosterUpdate({ people });
  await act(async () => phone.socket.receive('changed', { what: 'roster' }));
}

test('with a roster of 50,000, queued scans survive a restart and a 401', async () => {
  const phone = await aFakeDoorPhone(50_000);
  await phone.goOffline();
  await holdUpCode(badgeOfGuest(7));
  await phone.restart();
  await holdUpCode(badgeOfGuest(49_999));
  await expectText('2 scans waiting');

  phone.api.mood = 'signed-out';
  await phone.goOnline();
  await type('E-mail', 'rita@example.com');
  phone.api.mood = 'ordinary';
  await tap('Send code');
  await type('Six-digit code', '123456');

  await waitFor(() => expect(phone.api.received(POST_SCANS)[0]?.scans).toHaveLength(2));
});

test('neither a scan nor a join rewrites the saved roster', async () => {
  const phone = await aFakeDoorPhone();
  phone.storage.large.values.set(ROSTER_FILE, 'untouched');

  await holdUpCode(badgeOfGuest(1));
  await expectText('Checked in');
  await sendChanges(phone, [aGuest(3)]);
  await expectText(/of 4 checked in/);
  await phone.quit();

  expect(phone.storage.large.values.get(ROSTER_FILE)).toBe('untouched');
});

test('thousands of changes are folded into the saved roster, and none is lost', async () => {
  const phone = await aFakeDoorPhone();
  await sendChanges(phone, [aGuest(3)]);
  await expectText('0 of 4 checked in');

  await sendChanges(
    phone,
    Array.from({ length: 3000 }, (_, index) => aGuest(index + 4)),
  );
  await expectText('0 of 3,004 checked in');
  await phone.goOffline();
  await phone.restart();

  await expectText('0 of 3,004 checked in');
});

test('a roster whose file is lost is downloaded again in full', async () => {
  const phone = await aDoorPhone((await aDoor()).edition);
  await phone.quit();

  phone.storage.large.values.delete(ROSTER_FILE);
  await phone.launch();

  await expectText('0 of 2 checked in');
});

test('someone who is removed is erased from the phone', async () => {
  const { edition, rita } = await aDoor();
  const phone = await aDoorPhone(edition);

  await remove(edition, rita.attendeeId);

  await waitFor(() => expect(phone.savedText()).not.toContain('Rita Duarte'));
});

test('losing the organizer role returns to the attendee side and erases the roster', async () => {
  const { edition, rita } = await aDoor();
  await setRole(edition, rita.attendeeId, 'organizer');
  const phone = await aDoorPhone({ organizer: rita });

  await setRole(edition, rita.attendeeId, 'attendee');

  expect(await control('People')).toBeOnTheScreen();
  await waitFor(() => expect(phone.savedText()).not.toContain('badgeHash'));
});
