import { anEdition } from '@wellmet/test/builders/editions';
import { test } from '../phone.ts';

test('sessions', async ({ phone }) => {
  await phone.enterAs('Organizer');
  await phone.tap('Profile', 'Organizer side', 'Manage');
  await phone.shoot('manage-sessions');
  await phone.tap('New session');
  await phone.shoot('manage-session-new');
  await phone.tap(/^Room:/, 'Main stage', 'Save');
  await phone.shoot('manage-session-overlap');
  await phone.tap('Back', 'Discard', 'Search');
  await phone.type('Title, speaker or room', 'buyers');
  await phone.tap(/^Buyers’ round table/);
  await phone.shoot('manage-session');
  await phone.tap('Delete session');
  await phone.shoot('manage-session-delete');
  await phone.tap('Cancel');
  await phone.control(/^Restricted/).scrollIntoViewIfNeeded();
  await phone.shoot('manage-session-end');
  await phone.goOffline();
  await phone.type('Capacity', '18');
  await phone.tap('Save');
  await phone.shoot('manage-sessions-waiting');
});

test('edition', async ({ phone }) => {
  await phone.enterAs('Organizer');
  await phone.tap('Profile', 'Organizer side', 'Manage', 'Edition');
  await phone.shoot('edition');
  await phone.tap('Replace');
  await phone.shoot('edition-replace-code');
  await phone.tap('Cancel', /^Event details/);
  await phone.shoot('edition-details');
  await phone.tap('Back', /^Topics/);
  await phone.shoot('edition-topics');
  await phone.tap(/^Automation/);
  await phone.shoot('edition-topic');
  await phone.tap('Delete topic');
  await phone.shoot('edition-topic-delete');
  await phone.tap('Cancel', 'Back', /^Tracks/);
  await phone.shoot('edition-tracks');
  await phone.tap(/^Borders/);
  await phone.shoot('edition-track');
  await phone.tap('Close', 'Back', /^Rooms/);
  await phone.shoot('edition-rooms');
  await phone.tap(/^Boardroom/, 'Delete room');
  await phone.shoot('edition-room-in-use');
  await phone.tap('Cancel', 'Back', 'Add room');
  await phone.type('Name', 'Fountain');
  await phone.page.getByRole('img', { name: 'Venue map' }).last().click({ force: true });
  await phone.expectText('Tap the map to move the pin.');
  await phone.shoot('edition-room');
  await phone.tap('Back', 'Discard', 'Back', /^Venue map/);
  await phone.shoot('edition-map');
  await phone.tap('Back', /^Sponsors/);
  await phone.shoot('edition-sponsors');
  await phone.tap(/^Nordhavn Data/);
  await phone.shoot('edition-sponsor');
});

test('a new edition', async ({ phone }) => {
  const { organizer } = await anEdition({ topics: [] });
  await phone.signInWith(organizer.email);
  await phone.tap(/Freight Forum/, 'Profile', 'Organizer side', 'Manage');
  await phone.shoot('manage-sessions-empty');
  await phone.tap('New session', /^Room:/);
  await phone.shoot('manage-session-first-room');
  await phone.tap('Close', 'Back', 'Edition');
  for (const list of ['Topics', 'Tracks', 'Rooms', 'Sponsors']) {
    await phone.tap(new RegExp(`^${list}`));
    await phone.shoot(`edition-${list.toLowerCase()}-empty`);
    await phone.tap('Back');
  }
  await phone.tap(/^Venue map/);
  await phone.shoot('edition-map-empty');
  await phone.tap('Back', /^Rooms/, 'Add room');
  await phone.shoot('edition-room-without-map');
  await phone.tap('Back', 'Back', /^Sponsors/, 'Add sponsor');
  await phone.shoot('edition-sponsor-new');
});
