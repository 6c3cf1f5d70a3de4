import { act, screen, waitFor } from '@testing-library/react-native';
import {
  control,
  expectNoText,
  expectText,
  switchToOrganizerSide,
  tap,
  type,
} from '../app/actions.ts';
import { aPhoneOf } from '../app/phone.tsx';
import {
  anAnnouncement,
  feedOf,
  pushesTo,
  reachOf,
  ROOM_CHANGE,
} from '../builders/announcements.ts';
import { anAttendee, anEdition, join } from '../builders/editions.ts';

function expectPeopleWithPush(edition, count) {
  return waitFor(async () => expect((await reachOf(edition)).peopleWithPush).toBe(count));
}

/** An attendee whose phone is on My events, and has registered for push. */
async function aListeningAttendee() {
  const edition = await anEdition();
  const attendee = await anAttendee(edition);
  const phone = aPhoneOf(attendee);
  await phone.launch();
  await expectText(edition.name);
  await expectPeopleWithPush(edition, 1);
  return { edition, attendee, phone };
}

async function tapNotification(phone) {
  await waitFor(async () => expect(await pushesTo(phone.push.token)).toHaveLength(1));
  const [notification] = await pushesTo(phone.push.token);
  await act(async () => phone.push.tap(notification));
}

/** The app was closed with another event open, and a tap on a notification starts it. */
async function aColdStartFromPush() {
  const { edition, attendee, phone } = await aListeningAttendee();
  await join(attendee, await anEdition({ name: 'Cold Chain Days' }));
  await tap(/Cold Chain Days/);
  await phone.quit();
  await anAnnouncement(edition, { push: true });
  await tapNotification(phone);
  await phone.launch();
  return phone;
}

test('check 10: an announcement posted with push on arrives, and a tap opens it', async () => {
  const { edition, phone } = await aListeningAttendee();
  await phone.quit();
  const organizersPhone = aPhoneOf(edition.organizer);
  await organizersPhone.open(edition);

  await switchToOrganizerSide();
  await tap('Manage', 'Announcements', 'New announcement');
  await type('Title', ROOM_CHANGE.title);
  await type('Body', ROOM_CHANGE.body);
  await tap(/Send push/, 'Post announcement', 'Post');
  await waitFor(async () => expect(await feedOf(edition)).toHaveLength(1));
  await organizersPhone.quit();

  await phone.launch();
  await tapNotification(phone);
  expect(await screen.findByRole('heading', { name: ROOM_CHANGE.title })).toBeOnTheScreen();
  await expectText(ROOM_CHANGE.body);
});

test('a push tapped from a cold start opens its announcement', async () => {
  await aColdStartFromPush();

  await expectText(ROOM_CHANGE.body);
});

test('one step back from that announcement is its own edition', async () => {
  await aColdStartFromPush();
  await expectText(ROOM_CHANGE.body);

  await tap('Back');

  expect(await control('Freight Forum. Open My events')).toBeOnTheScreen();
});

test('the next launch does not open it again, even if the phone repeats the tap', async () => {
  const phone = await aColdStartFromPush();
  await expectText(ROOM_CHANGE.body);
  await phone.quit();

  await tapNotification(phone);
  await phone.launch();

  await tap('Profile');
  await expectText('Edit profile');
  await expectNoText(ROOM_CHANGE.body);
});

test('a push for an announcement that was since removed says so', async () => {
  const { edition, phone } = await aListeningAttendee();
  const { id } = await anAnnouncement(edition, { push: true });
  await waitFor(async () => expect(await pushesTo(phone.push.token)).toHaveLength(1));
  await edition.organizer.delete(`${edition.path}/announcements/${id}`);

  await tapNotification(phone);

  await expectText('This announcement is no longer available');
});

test('with push refused, a new announcement still shows in the open feed', async () => {
  const edition = await anEdition();
  const phone = aPhoneOf(await anAttendee(edition));
  phone.push.permission = 'denied';
  await phone.open(edition);
  await tap('Open announcements');
  await expectText('No announcements yet');

  await anAnnouncement(edition, { push: true });

  await expectText(ROOM_CHANGE.title);
});

test('signing out takes the phone off the list for push', async () => {
  const { edition } = await aListeningAttendee();

  await tap(/Freight Forum/, 'Profile', /Sign out/, 'Sign out');

  await expectPeopleWithPush(edition, 0);
});
