import { anAttendee, anEdition, join } from '@wellmet/test/builders/editions';
import { test } from '../phone.ts';

test('people', async ({ phone }) => {
  await phone.enterAs('Attendee');
  await phone.shoot('people');
  await phone.tap('Why Amara Okafor?');
  await phone.shoot('people-why');
  await phone.tap('Connect with Amara Okafor');
  await phone.shoot('people-connect');
  await phone.tap('Close', 'Back', /^Amara Okafor/);
  await phone.shoot('people-person');
  await phone.tap('Back', 'Topic');
  await phone.shoot('people-topic-filter');
  await phone.tap('Offers Customs', 'Hide Amara Okafor');
  await phone.type('Private note (optional)', 'We already work together.');
  await phone.shoot('people-hide');
  await phone.tap('Hide');
  await phone.shoot('people-filtered');
  await phone.tap('Hidden');
  await phone.shoot('people-hidden');
  await phone.tap('Undo', 'Back');
  await phone.type('Search name, role or company', 'mar');
  await phone.shoot('people-search');
  await phone.tap('My interests');
  await phone.shoot('people-interests');
  await phone.tap('Back', 'Scan');
  await phone.shoot('people-scan');
  await phone.tap('My code');
  await phone.shoot('people-my-code');
});

test('contacts', async ({ phone }) => {
  await phone.enterAs('Attendee');
  await phone.tap('Contacts');
  await phone.shoot('contacts');
  await phone.tap('Export');
  await phone.shoot('contacts-export');
  await phone.tap('Close', /^Marta Oliveira/);
  await phone.shoot('contacts-contact');
  await phone.tap('More actions');
  await phone.shoot('contacts-menu');
  await phone.tap('Block');
  await phone.shoot('contacts-block');
});

test('a long name', async ({ phone, page }) => {
  await phone.enterAs('Attendee');
  await phone.tap('Topic', 'Offers Customs');
  await phone.expectText('Amara Okafor');
  await page.mouse.move(160, 450);
  await page.mouse.wheel(0, 600);
  await phone.control(/^Maximiliana/).scrollIntoViewIfNeeded();
  await phone.shoot('people-long-name');
  await phone.tap(/^Maximiliana/);
  await phone.shoot('people-long-name-person');
  await phone.tap('Why?');
  await phone.shoot('people-long-name-why');
});

test('a next edition', async ({ phone }) => {
  const user = await anAttendee(await anEdition(), { offers: ['Logistics'], seeks: ['Customs'] });
  await join(user, await anEdition({ name: 'Port Tech' }));
  await phone.signInWith(user.email);
  await phone.tap(/Port Tech/, 'My interests');
  await phone.shoot('people-earlier-interests');
  await phone.tap('Use these', 'Save');
  await phone.shoot('people-no-matches');
  await phone.goOffline();
  await phone.type('Search name, role or company', 'marta');
  await phone.shoot('people-search-offline');
});
