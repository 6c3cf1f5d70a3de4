import { expect } from '@playwright/test';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { aMap, aRoom } from '@wellmet/test/builders/programme';
import { test } from '../phone.ts';

const DOT_RADIUS = 9;

test('a pin stays on its spot while the map is zoomed and dragged', async ({ phone }) => {
  const edition = await anEdition();
  await aMap(edition);
  await aRoom(edition, { name: 'Tagus', mapX: 0.25, mapY: 0.75 });
  await phone.signInWith((await anAttendee(edition)).email);
  await phone.tap(/Freight Forum/, 'Agenda', 'Map');
  const image = phone.page.getByRole('img', { name: 'Venue map' });
  const { mouse } = phone.page;

  await image.dblclick({ delay: 30, force: true });
  const zoomedWidth = phone.page.viewportSize().width * 2.5;
  await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(zoomedWidth);
  const zoomed = await image.boundingBox();
  await mouse.move(100, 300);
  await mouse.down();
  await mouse.move(250, 300, { steps: 10 });
  await mouse.up();
  await expect.poll(async () => (await image.boundingBox()).x).toBeGreaterThan(zoomed.x + 100);

  await expect(async () => {
    const [map, pin] = [await image.boundingBox(), await phone.control('Tagus').boundingBox()];
    expect((pin.x + pin.width / 2 - map.x) / map.width).toBeCloseTo(0.25);
    expect((pin.y + DOT_RADIUS - map.y) / map.height).toBeCloseTo(0.75);
  }).toPass({ timeout: 20_000 });
});
