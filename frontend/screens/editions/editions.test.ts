import { expectText, tap, type } from '@wellmet/test/app/actions';
import { aPhoneOf } from '@wellmet/test/app/phone';
import { anAddress, aUser, signIn } from '@wellmet/test/builders/accounts';
import { anEdition } from '@wellmet/test/builders/editions';

async function enterCode(code) {
  await aPhoneOf(await aUser()).launch();
  await tap('Join');
  await type('Invite code', code);
  await tap('Continue');
}

async function aFilledInEvent() {
  const user = await aUser();
  const phone = aPhoneOf(user);
  await phone.launch();
  await tap('Create event');
  await type('Event name', 'Port Tech');
  await type('City', 'Accra');
  return { user, phone };
}

async function createdEdition(user) {
  await tap('Create event');
  await expectText('Your event is ready');
  return (await user.get('/editions')).body.items[0];
}

describe('joining', () => {
  test('first asks a newcomer about themselves', async () => {
    const newcomer = await signIn(anAddress());
    await aPhoneOf(newcomer).launch();

    await tap('Join');
    await type('Name', 'Alex Newman');
    await tap(/^Contacts only/, 'Continue');

    await expectText('Join an event');
    expect((await newcomer.get('/me')).body).toMatchObject({
      name: 'Alex Newman',
      visibility: 'contacts',
    });
  });

  test('with a wrong code gives "Code not found"', async () => {
    await enterCode('000000');

    await expectText('Code not found');
  });

  test('shows who is responsible for my data before it happens', async () => {
    await enterCode((await anEdition()).inviteCode);

    await expectText('Olga Organizer');
    await expectText(/can see your name, company, e-mail address and check-ins/);
  });

  test('opens the event', async () => {
    await enterCode((await anEdition()).inviteCode);

    await tap('Join event');

    await expectText('What brings you here?');
  });
});

describe('creating an event', () => {
  test('ends with its invite code ready to share', async () => {
    const { user, phone } = await aFilledInEvent();
    const { inviteCode } = await createdEdition(user);

    await tap('Share code');

    expect(phone.files.shared[0].text).toContain(inviteCode);
  });

  test('finds a time zone by its country', async () => {
    const { user } = await aFilledInEvent();

    await tap(/^Time zone/);
    await type('Search', 'ghana');
    await tap(/Africa\/Accra/);

    expect((await createdEdition(user)).timezone).toBe('Africa/Accra');
  });

  test('moves the last day along with the first', async () => {
    const { user } = await aFilledInEvent();

    await tap(/^First day/);
    await type('Picker', '2099-05-04');
    await tap('Done');

    expect(await createdEdition(user)).toMatchObject({
      startDate: '2099-05-04',
      endDate: '2099-05-04',
    });
  });

  test('keeps a topic that was typed but not yet added', async () => {
    const { user } = await aFilledInEvent();

    await type('Topics', 'Cranes');
    await tap('Add topic');
    await type('Topics', 'Dredging');

    expect((await createdEdition(user)).topics).toEqual(['Cranes', 'Dredging']);
  });

  test('asks before discarding what was typed', async () => {
    await aFilledInEvent();

    await tap('Back');

    await expectText('Discard your changes?');
  });
});
