import { expect } from '@playwright/test';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { test } from '../phone.ts';

test('coming back from the eightieth person, the filtered list is where it was', async ({
  phone,
  page,
}) => {
  const edition = await anEdition();
  const viewer = await anAttendee(edition, { seeks: ['Pricing'] });
  const names = Array.from(
    { length: 95 },
    (_, index) => `Guest ${String(index + 1).padStart(2, '0')}`,
  );
  await Promise.all(names.map((name) => anAttendee(edition, { name, offers: ['Pricing'] })));
  await phone.signInWith(viewer.email);
  await phone.tap(/Freight Forum/, 'Offers what I seek');

  const eightieth = phone.control('Guest 80');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 250);
    await expect(eightieth).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  await page.waitForTimeout(500);
  const placeBefore = await eightieth.boundingBox();

  await eightieth.click();
  await phone.expectText('Why meet at this event');
  await phone.tap('Back');

  await expect.poll(() => eightieth.boundingBox()).toEqual(placeBefore);
  await expect(phone.control('Offers what I seek')).toHaveAttribute('aria-selected', 'true');
});
