import { screen } from '@testing-library/react-native';
import { wallClockAt } from '@wellmet/contract/time';
import { StyleSheet } from 'react-native';
import { colors } from '@/styles/tokens';
import { control, expectText, holdUpCode, tap, type } from '../app/actions.ts';
import { aDoorPhone, openCheckIn, presentAgain } from '../app/door.ts';
import { aPhoneOf } from '../app/phone.tsx';
import { anAddress, signIn } from '../builders/accounts.ts';
import { aDoor, badgeOf, metricsOf } from '../builders/door.ts';
import { anEdition } from '../builders/editions.ts';
import { aSession } from '../builders/programme.ts';

async function groundBehind(text) {
  let node = await screen.findByText(text);
  while (!StyleSheet.flatten(node.props.style)?.backgroundColor) node = node.parent;
  return StyleSheet.flatten(node.props.style).backgroundColor;
}

test('check 2: entering an invite code brings the edition, and a badge with a QR code', async () => {
  const edition = await anEdition();
  await aPhoneOf(await signIn(anAddress())).launch();

  await tap('Join');
  await type('Name', 'Rita Duarte');
  await tap(/^Public/, 'Continue');
  await type('Invite code', edition.inviteCode);
  await tap('Continue', 'Join event', 'Badge');

  expect(await screen.findByRole('img', { name: 'Your badge’s QR code' })).toBeOnTheScreen();
  await expectText('Freight Forum');
});

test('check 6: a badge scanned twice is green, then amber with the first time', async () => {
  const { edition, rita } = await aDoor();
  await aDoorPhone(edition);

  await holdUpCode(rita.badgeToken);
  expect(await groundBehind('Checked in')).toBe(colors.green);

  const { time } = wallClockAt((await badgeOf(rita, edition)).checkedInAt, edition.timezone);
  await presentAgain(rita.badgeToken);
  expect(await groundBehind(new RegExp(`^Already checked in .*${time}$`))).toBe(colors.amber);
});

test('check 7: someone not allowed in a restricted session is red, and nothing is recorded', async () => {
  const { edition, rita } = await aDoor();
  await aSession(edition, { title: 'Board meeting', restricted: true });
  await aDoorPhone(edition);

  await tap('Scanning at: Entrance', /Board meeting/);
  await holdUpCode(rita.badgeToken);

  expect(await groundBehind('No access')).toBe(colors.red);
  expect(await metricsOf(edition)).toMatchObject({ checkedIn: 0, sessions: [{ attended: 0 }] });
});

test('check 8: with the camera denied, Check-in explains, and offers Settings and search', async () => {
  const phone = aPhoneOf((await anEdition()).organizer);
  phone.scanner.permission = 'denied';

  await openCheckIn(phone);

  await expectText(/Wellmet needs the camera to read QR codes/);
  expect(await control('Open Settings')).toBeOnTheScreen();
  expect(screen.getByLabelText('Find by name')).toBeOnTheScreen();
});
