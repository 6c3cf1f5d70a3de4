import { anAddress } from '@wellmet/test/builders/accounts';
import { aBadgeHolder, aScan, invite, sendScans } from '@wellmet/test/builders/door';
import { anEdition } from '@wellmet/test/builders/editions';
import { test } from '../phone.ts';

async function organize(phone, path?: string) {
  await phone.enterAs('Organizer', path);
  await phone.tap('Profile', 'Organizer side', 'Check-in');
  await phone.expectText(/of \d+ checked in/);
}

/** The stand-in scanner lists a person's badges newest first. */
async function holdUp(phone, name: string, edition = 'Freight Forum') {
  await phone.tap('Hold up a demo code');
  await phone.type('Search', `${name} badge ${edition}`);
  await phone.tap(/Badge for/);
}

/** Leaves the network up, which the stand-in scanner needs for its list of codes. */
function cutOffServer({ page }) {
  const server = new URL(process.env.TEST_SERVER_URL);
  return page.route(
    ({ port }) => port === server.port,
    (route) => route.abort(),
  );
}

test('the badge', async ({ phone }) => {
  await phone.enterAs('Attendee');
  await phone.tap('Badge');
  await phone.shoot('badge');
});

test('a scanned badge with a long name, offline', async ({ phone }) => {
  const edition = await anEdition({ name: 'International Congress on Intermodal Freight' });
  const holder = await aBadgeHolder(edition, {
    name: 'Wilhelmina Featherstonehaugh-Vasconcelos de Albuquerque e Sá',
    company: 'Transcontinental Intermodal Forwarding Cooperative',
  });
  await phone.signInWith(holder.email);
  await phone.tap(/International Congress/, 'Badge');
  await sendScans(edition, aScan(holder, { at: new Date().toISOString() }));
  await phone.expectText('Checked in at');
  await phone.goOffline();
  await phone.shoot('badge-checked-in-offline');
});

test('an invitation', async ({ phone }) => {
  const email = anAddress();
  await invite(await anEdition(), { email });
  await phone.signInWith(email);
  await phone.expectText('You’re invited');
  await phone.shoot('invitation');
  await phone.tap(/^Dismiss/);
  await phone.shoot('invitation-dismiss');
  await phone.tap('Cancel', /^Accept/);
  await phone.type('Name', 'Ivo Santos');
  await phone.tap(/^Public/, 'Continue');
  await phone.expectText('Organized by');
  await phone.shoot('invitation-accept');
});

test('checking in', async ({ phone }) => {
  await organize(phone);
  await phone.shoot('check-in-ready');
  await holdUp(phone, 'Rita Duarte');
  await phone.shoot('check-in-green');
  await phone.tap('Undo');
  await phone.expectNoText('Check-in undone');
  await holdUp(phone, 'Kwame Asante');
  await phone.shoot('check-in-amber');
  await holdUp(phone, 'Rita Duarte', 'Cold Chain');
  await phone.shoot('check-in-not-registered');
  await phone.type('Find by name', 'ma');
  await phone.shoot('check-in-search');
  await phone.type('Find by name', 'zzz');
  await phone.shoot('check-in-search-empty');
  await phone.tap('Cancel', /^Scanning at/);
  await phone.shoot('check-in-places');
  await phone.type('Search', 'round table');
  await phone.tap(/^Buyers/);
  await holdUp(phone, 'Maximiliana');
  await phone.shoot('check-in-no-access');
});

test('checking in while the server is out of reach', async ({ phone }) => {
  await organize(phone);
  await cutOffServer(phone);
  await holdUp(phone, 'Rita Duarte', 'Cold Chain');
  await phone.shoot('check-in-offline-unknown');
  await phone.tap('Admit and verify later');
  await phone.expectNoText(/^Admitted/);
  await holdUp(phone, 'Kwame Asante');
  await phone.shoot('check-in-offline');
  await phone.page.unrouteAll();
  await phone.expectText('was refused');
  await phone.shoot('check-in-refused-notice');
  await phone.tap('See who');
  await phone.shoot('check-in-refused');
});

test('checking in without a camera', async ({ phone }) => {
  await organize(phone, '/?camera=denied');
  await phone.expectText('The camera is turned off');
  await phone.shoot('check-in-camera-denied');
});

test('attendees', async ({ phone }) => {
  await organize(phone);
  await phone.tap('Attendees');
  await phone.shoot('attendees');
  await phone.type('Search name, company or e-mail', 'maximiliana');
  await phone.tap(/Maximiliana/);
  await phone.shoot('attendees-person');
  await phone.tap('Make organizer');
  await phone.shoot('attendees-role');
  await phone.tap('Cancel', 'Remove from event');
  await phone.shoot('attendees-remove');
  await phone.tap('Cancel', 'Close', 'Invited');
  await phone.shoot('attendees-empty');
  await phone.tap('Clear search', /press@/);
  await phone.shoot('attendees-invited-person');
  await phone.tap('Close', 'All', 'Add by e-mail');
  await phone.type('E-mail', 'ivo@');
  await phone.tap('Send invitation');
  await phone.shoot('attendees-add');
  await phone.goOffline();
  await phone.type('E-mail', 'ivo@example.com');
  await phone.tap('Send invitation');
  await phone.shoot('attendees-offline');
});

test('an access list', async ({ phone }) => {
  await organize(phone);
  await phone.tap('Manage', /^Search/);
  await phone.type('Title, speaker or room', 'round table');
  await phone.tap(/Buyers’ round table/, /^Allowed attendees/);
  await phone.shoot('access-list');
  await phone.tap('On the list');
  await phone.shoot('access-list-listed');
  await phone.type('Search name, company or e-mail', 'maximiliana');
  await phone.expectText('Nothing matches');
  await phone.shoot('access-list-empty');
  await phone.tap('Show everyone');
  await phone.expectText('Transcontinental');
  await phone.goOffline();
  await phone.tap(/Maximiliana/);
  await phone.shoot('access-list-offline');
});

test('metrics', async ({ phone }) => {
  await organize(phone);
  await phone.tap('Metrics');
  await phone.shoot('metrics');
  await phone.tap(/Open My events/, /Rotterdam/, 'Profile', 'Organizer side', 'Metrics');
  await phone.shoot('metrics-days');
  await phone.tap('Show as a list');
  await phone.shoot('metrics-list');
});

test('metrics of a new event', async ({ phone }) => {
  const { organizer } = await anEdition();
  await phone.signInWith(organizer.email);
  await phone.tap(/Freight Forum/, 'Profile', 'Organizer side', 'Metrics');
  await phone.shoot('metrics-empty');
});
