import { screen, waitFor } from '@testing-library/react-native';
import { connectQrText } from '@wellmet/contract/qr-codes';
import { expectText, holdUpCode, tap, type } from '@wellmet/test/app/actions';
import { aDoorPhone, aFakeDoorPhone, badgeOfGuest, POST_SCANS } from '@wellmet/test/app/door';
import { aDoor, aScan, badgeOf, invite, sendScans } from '@wellmet/test/builders/door';
import { aSession } from '@wellmet/test/builders/programme';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

const DAY_MS = 24 * 60 * 60 * 1000;

test('thirty camera callbacks for one code make one scan and one haptic, and stay green', async () => {
  const phone = await aFakeDoorPhone();

  for (let callback = 0; callback < 30; callback += 1) await holdUpCode(badgeOfGuest(1));

  await expectText('Checked in');
  expect(phone.api.received(POST_SCANS)).toHaveLength(1);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('green, amber and red each have a haptic of their own', async () => {
  const { edition, rita } = await aDoor();
  await sendScans(edition, aScan(rita));
  await aDoorPhone(edition);

  await holdUpCode((await badgeOf(edition.organizer, edition)).badgeToken);
  await expectText('Checked in');
  await holdUpCode(rita.badgeToken);
  await expectText(/^Already checked in/);
  await holdUpCode(badgeOfGuest(1));
  await expectText('Not registered');

  expect(notificationAsync.mock.calls.flat()).toEqual(['success', 'warning', 'error']);
});

test('a verdict is spoken, with the name', async () => {
  const { edition, rita } = await aDoor();
  await aDoorPhone(edition);

  await holdUpCode(rita.badgeToken);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Checked in. Rita Duarte',
    ),
  );
});

test('amber names the weekday of a check-in that was not today', async () => {
  const { edition, rita } = await aDoor();
  await sendScans(edition, aScan(rita, { at: new Date(Date.now() - 2 * DAY_MS).toISOString() }));
  await aDoorPhone(edition);

  await holdUpCode(rita.badgeToken);

  await expectText(/^Already checked in (Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d\d:\d\d$/);
});

test('Undo takes a check-in back', async () => {
  const { edition, rita } = await aDoor();
  await aDoorPhone(edition);
  await holdUpCode(rita.badgeToken);

  await tap('Undo');

  await waitFor(async () => expect((await badgeOf(rita, edition)).checkedInAt).toBeNull());
});

test('a connect code is told apart from a badge', async () => {
  await aFakeDoorPhone();

  await holdUpCode(connectQrText('ritas-code'));

  await expectText('That is their connect code. Ask for their badge.');
});

test('someone who was invited a moment ago is checked in by name', async () => {
  const { edition } = await aDoor();
  await aDoorPhone(edition);
  await invite(edition, { name: 'Łukasz Wrona' });

  await type('Find by name', 'lukasz');
  await tap('Check in Łukasz Wrona');

  await expectText('Checked in');
});

test("the count follows another door's scans", async () => {
  const { edition, rita } = await aDoor();
  await aDoorPhone(edition);

  await sendScans(edition, aScan(rita));

  await expectText('1 of 2 checked in');
});

test('a full session warns, and refuses nobody', async () => {
  const { edition, rita } = await aDoor();
  const { id: sessionId } = await aSession(edition, { title: 'Workshop', capacity: 1 });
  await sendScans(edition, aScan(await badgeOf(edition.organizer, edition), { sessionId }));
  await aDoorPhone(edition);
  await tap('Scanning at: Entrance', /Workshop/);
  await expectText(/at capacity/);

  await holdUpCode(rita.badgeToken);

  await expectText('2 of 1 seats taken');
});

test('the camera stops when another screen is in front', async () => {
  await aFakeDoorPhone();
  await screen.findByTestId('camera');

  await tap('Badge');

  expect(screen.queryAllByTestId('camera', { includeHiddenElements: true })).toHaveLength(0);
});

test('a scan that the server forbids says why, and is not decided on the phone', async () => {
  const phone = await aFakeDoorPhone();
  phone.api.mood = 'forbidding';

  await holdUpCode(badgeOfGuest(1));

  await expectText('Only organizers of this event can do that.');
  await expectText('0 of 3 checked in');
});
