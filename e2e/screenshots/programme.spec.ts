import { expect } from '@playwright/test';
import { eventDayAt, instantAt } from '@wellmet/contract/time';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { aRoom, aSession, aSponsor, aTrack } from '@wellmet/test/builders/programme';
import { test } from '../phone.ts';

const DEMO_ZONE = 'Europe/Lisbon';
const A_DAY = /^\w+day \d+ \w+$/;

test('agenda', async ({ phone }) => {
  const date = eventDayAt(Date.now(), DEMO_ZONE);
  await phone.page.clock.setSystemTime(instantAt({ date, time: '10:20' }, DEMO_ZONE));
  await phone.enterAs('Attendee');
  await phone.tap('Agenda');
  await phone.shoot('agenda');
  await phone.control(A_DAY).nth(1).click();
  await phone.shoot('agenda-tomorrow');
  await phone.tap(/^From a handshake/);
  await phone.shoot('agenda-session-long');
  await phone.tap('Back', 'Tracks', 'Commercial', 'Borders');
  await phone.shoot('agenda-tracks');
  await phone.tap('Done');
  await phone.shoot('agenda-filtered');
  await phone.tap('2 tracks', 'All tracks', 'My schedule');
  await phone.control(A_DAY).nth(2).click();
  await phone.shoot('agenda-schedule-empty');
  await phone.tap('All', 'Search');
  await phone.type('Title, speaker or room', 'mar');
  await phone.shoot('agenda-search');
  await phone.tap(/^Buyers’ round table/);
  await phone.shoot('agenda-session-restricted');
  await phone.tap('Back', /^Customs without the queue/);
  await phone.shoot('agenda-session-clash');
  await phone.control(/All sessions in this room/).scrollIntoViewIfNeeded();
  await phone.shoot('agenda-session-room');
  await phone.tap('Show on the map');
  await phone.shoot('map-chosen-room');
});

test('map', async ({ phone }) => {
  await phone.enterAs('Attendee');
  await phone.tap('Agenda', 'Map');
  await phone.shoot('map');
  await phone.goOffline();
  const image = phone.page.getByRole('img', { name: 'Venue map' }).last();
  const { width } = await image.boundingBox();
  await image.dblclick({ position: { x: width * 0.15, y: width * 0.55 }, delay: 30, force: true });
  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(width * 2);
  await phone.shoot('map-zoomed-offline');
  await phone.tap('Tagus room');
  await phone.shoot('map-room');
  await phone.tap('Back', 'Rooms');
  await phone.shoot('map-rooms');
});

test('sponsors', async ({ phone }) => {
  await phone.enterAs('Attendee');
  await phone.tap('Agenda', 'Sponsors');
  await phone.shoot('sponsors');
  await phone.tap('Nordhavn Data');
  await phone.shoot('sponsors-sponsor');
});

test('an event whose programme is still being made', async ({ phone }) => {
  const edition = await anEdition();
  await phone.signInWith((await anAttendee(edition)).email);
  await phone.tap(/Freight Forum/, 'Agenda');
  await phone.shoot('agenda-empty');
  await phone.tap('Sponsors');
  await phone.shoot('sponsors-empty');
  await aSponsor(edition, { name: 'Transcontinental Intermodal Forwarding Cooperative' });
  await phone.tap(/^Transcontinental/);
  await phone.shoot('sponsors-sponsor-bare');
  await phone.tap('Back', 'Back', 'Map');
  await phone.shoot('map-empty');

  await aSession(edition, { roomId: (await aRoom(edition, { name: 'Main stage' })).id });
  await phone.shoot('map-only-rooms');
  for (let number = 1; number <= 70; number += 1)
    await aTrack(edition, { name: `Track ${number}` });
  await phone.tap('Back', 'Tracks');
  await phone.shoot('agenda-many-tracks');
});
