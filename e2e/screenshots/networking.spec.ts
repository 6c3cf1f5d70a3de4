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
