import { expectNoText, expectText, tap, type } from '@wellmet/test/app/actions';
import { aPhoneOf } from '@wellmet/test/app/phone';
import { anAddress, signIn } from '@wellmet/test/builders/accounts';
import { invite } from '@wellmet/test/builders/door';
import { anEdition } from '@wellmet/test/builders/editions';

async function anInvitedNewcomer() {
  const newcomer = await signIn(anAddress());
  await aPhoneOf(newcomer).launch();
  await invite(await anEdition(), { email: newcomer.email });
}

test('a newcomer accepts an invitation from My events, and has a badge', async () => {
  await anInvitedNewcomer();

  await tap('Accept the invitation to Freight Forum');
  await type('Name', 'Ivo Santos');
  await tap(/^Public/, 'Continue');
  await expectText(/The organizers are responsible for attendee data/);
  await tap('Join event', 'Badge');

  await expectText('Ivo Santos');
});

test('a dismissed invitation leaves My events', async () => {
  await anInvitedNewcomer();

  await tap('Dismiss the invitation to Freight Forum', 'Dismiss');

  await expectNoText('Freight Forum');
});
