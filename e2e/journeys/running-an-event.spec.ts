import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { anAddress, aUser } from '@wellmet/test/builders/accounts';
import { test } from '../phone.ts';

async function importFile(phone, text) {
  await phone.tap('Import');
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(/^Choose a file/);
  await (
    await chooser
  ).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  await phone.tap('Import now', 'Done');
}

test('an organizer runs an event from its creation to its metrics', async ({ phone, page }) => {
  await phone.signInWith((await aUser()).email);
  await phone.tap('Create event');
  await phone.type('Event name', 'Port Tech');
  await phone.type('City', 'Accra');
  await phone.tap('Create event', 'Open event', 'Profile', 'Organizer side', 'Manage');

  await importFile(phone, 'Title,Start,End\nCranes of tomorrow,10:00,11:00');
  await phone.expectText('Cranes of tomorrow');
  await phone.tap('Attendees');
  await importFile(phone, `Name,E-mail\nZoë Mensah,${anAddress()}`);

  await phone.tap('Check-in');
  await phone.type('Find by name', 'zoe');
  await phone.tap(/Zoë Mensah/);
  await phone.expectText(/^Checked in$/);

  await phone.tap('Metrics');
  await phone.expectText(/1\s*checked in of 2 registered/);
  const download = page.waitForEvent('download');
  await phone.tap('Export', /^Share/);
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Zoë Mensah');
});
