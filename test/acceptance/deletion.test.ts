import { expectNoText, expectText, tap, type } from '../app/actions.ts';
import { aPhoneOf } from '../app/phone.tsx';
import { aDirectThread, generalOf, say } from '../builders/chat.ts';

test('check 12: deleting an account signs out, leaves People, and leaves messages from "Deleted user"', async () => {
  const { edition, rita, marta } = await aDirectThread();
  await say(marta, await generalOf(edition), 'See you at the keynote');
  const ritasPhone = aPhoneOf(rita);
  await ritasPhone.open(edition);
  await tap(/^Inbox/, /General/);
  await expectText('Marta Oliveira');
  await ritasPhone.quit();

  const martasPhone = aPhoneOf(marta);
  await martasPhone.open(edition);
  await tap('Profile', 'Delete account');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete my account');
  await expectText('Send code');
  await martasPhone.quit();

  await ritasPhone.launch();
  await expectText('Nobody matches your interests yet');
  await tap(/^Inbox/, /General/);
  await expectText('Deleted user');
  await expectText('See you at the keynote');
  await expectNoText(/Marta/);
});
