import { anAddress } from '@wellmet/test/builders/accounts';
import { phoneOn, test } from '../phone.ts';

async function arrive(phone, name, firstStep) {
  await phone.signInWith(anAddress());
  await phone.tap(firstStep);
  await phone.type('Name', name);
  await phone.tap(/^Public/, 'Continue');
}

test('two new accounts meet at a new event and keep the contact', async ({
  phone: ana,
  browser,
}) => {
  await arrive(ana, 'Ana Silva', 'Create event');
  await ana.type('Event name', 'Port Tech');
  await ana.type('City', 'Accra');
  await ana.type('Topics', 'Cranes');
  await ana.tap('Create event');
  const inviteCode = await ana.page.getByText(/^[A-Z0-9]{6}$/).innerText();
  await ana.tap('Open event', 'Choose my interests', 'Offer Cranes', 'Save');

  const ben = phoneOn(await browser.newPage());
  await arrive(ben, 'Ben Okoro', 'Join');
  await ben.type('Invite code', inviteCode);
  await ben.tap('Continue', 'Join event', 'Choose my interests', 'Seek Cranes', 'Save');
  await ben.expectText('You complement each other on Cranes');
  await ben.tap('Why Ana Silva?');
  await ben.expectText('Complement rule');
  await ben.tap('Connect with Ana Silva', 'Send request', 'Back');

  await ana.tap('Inbox, 1 new', 'Accept Ben Okoro');

  await ben.expectText('Met at Port Tech');
  await ben.tap('Contacts');
  await ben.expectText('1 person');
  await ben.page.close();
});
