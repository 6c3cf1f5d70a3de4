import { anAnnouncement } from '@wellmet/test/builders/announcements';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { test } from '../phone.ts';

const LONG_NAME = 'International Congress on Refrigerated Transport and Storage';
const LONG_TITLE =
  'Tonight’s reception moves indoors to the Grand Maritime Hall because of the rain';
const TO_THE_PANE = ['Profile', 'Organizer side', 'Manage', 'Announcements'];

test('the feed', async ({ phone }) => {
  await phone.enterAs('Attendee');
  await phone.control(/^Open announcements, \d+ new/).waitFor();
  await phone.shoot('announcements-bell');
  await phone.tap(/^Open announcements/);
  await phone.shoot('announcements-feed-new');
  await phone.tap(/^Overflow seats/);
  await phone.shoot('announcements-one');
  await phone.tap('Back', 'Back');
  await phone.goOffline();
  await phone.tap('Open announcements');
  await phone.shoot('announcements-feed-offline');
});

test('being asked for permission', async ({ phone }) => {
  await phone.enterAs('Attendee', '/?push=undetermined');
  await phone.shoot('announcements-push-offer');
  await phone.page.goto('/?push=denied');
  await phone.tap(/^Open announcements/);
  await phone.shoot('announcements-push-refused');
});

test('a notification arriving', async ({ phone }) => {
  const edition = await anEdition({ name: LONG_NAME });
  await phone.signInWith((await anAttendee(edition)).email);
  await phone.tap(new RegExp(LONG_NAME), 'Open announcements');
  await phone.shoot('announcements-feed-empty');

  const body = `Directions: https://example.com/${'grand-maritime-hall/'.repeat(4)}`;
  const { id } = await anAnnouncement(edition, { title: LONG_TITLE, body, push: true });
  await phone.control(/^Notification:/).waitFor();
  await phone.shoot('announcements-notification');
  await phone.tap(/^Notification:/);
  await phone.shoot('announcements-one-long');

  await edition.organizer.delete(`${edition.path}/announcements/${id}`);
  await phone.expectText('no longer available');
  await phone.shoot('announcements-removed');
});

test('managing them', async ({ phone }) => {
  await phone.enterAs('Organizer');
  await phone.tap(...TO_THE_PANE);
  await phone.shoot('announcements-manage');
  await phone.tap(/^Overflow seats/);
  await phone.shoot('announcements-one-organizer');
  await phone.tap('Remove announcement');
  await phone.shoot('announcements-remove');
  await phone.tap('Cancel', 'Back', 'New announcement', 'Post announcement');
  await phone.shoot('announcements-composer-errors');
  await phone.type('Title', 'Lunch is served on the terrace');
  await phone.type('Body', 'Until 14:00. Vegan and gluten-free dishes are at the far end.');
  await phone.tap(/^Send push/);
  await phone.shoot('announcements-composer');
  await phone.tap('Post announcement');
  await phone.shoot('announcements-confirm');
});

test('a first announcement, offline and without a relay', async ({ phone }) => {
  const edition = await anEdition();
  await phone.page.route('**/reach', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { people: 1, peopleWithPush: 0, isPushSetUp: false },
    }),
  );
  await phone.signInWith(edition.organizer.email);
  await phone.tap(/Freight Forum/, ...TO_THE_PANE);
  await phone.shoot('announcements-manage-empty');
  await phone.tap('New announcement');
  await phone.shoot('announcements-composer-no-push');
  await phone.goOffline();
  await phone.type('Title', LONG_TITLE);
  await phone.type('Body', 'Follow the signs from the foyer.');
  await phone.tap('Post announcement');
  await phone.shoot('announcements-confirm-offline');
  await phone.tap('Post');
  await phone.shoot('announcements-manage-waiting');
});
