import { screen, waitFor } from '@testing-library/react-native';
import { control, expectNoText, expectText, tap, type } from '@wellmet/test/app/actions';
import { aFakeContact, aFakeEdition, aFakePerson } from '@wellmet/test/app/fake-data';
import { aPhoneOf, aPhoneOnFakeApi } from '@wellmet/test/app/phone';
import { declare } from '@wellmet/test/builders/editions';
import { aConnectedPair, contactsOf } from '@wellmet/test/builders/networking';
import { openURL } from 'expo-linking';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const SEARCH = 'Search names, companies, notes';
const named = (name, traits) => aFakeContact({ person: aFakePerson({ name }), ...traits });

async function openContacts(data) {
  const phone = aPhoneOnFakeApi(data);
  await phone.open();
  await tap('Contacts');
  await screen.findByLabelText(SEARCH);
  return phone;
}

async function openMarta() {
  const pair = await aConnectedPair();
  const phone = aPhoneOf(pair.rita);
  await phone.open(pair.edition);
  await tap('Contacts');
  await screen.findByLabelText(SEARCH);
  await tap(/^Marta Oliveira/);
  return { ...pair, phone };
}

test('with the network off, the person who needed a quote is found and saved as a vCard', async () => {
  const contacts = [named('Marta', { note: 'Send a quote' }), named('Kwame'), named('Yuki')];
  const phone = await openContacts({ contacts });
  await phone.goOffline();
  await phone.restart();

  await tap('Contacts');
  await type(SEARCH, 'quote');
  await expectNoText('Kwame');
  await tap('Marta', 'Save contact');

  expect(phone.files.shared).toMatchObject([
    { name: 'marta.vcf', text: expect.stringContaining('FN:Marta') },
  ]);
});

test('of 2,000 contacts only those in view are drawn', async () => {
  const editionMet = aFakeEdition();
  const contacts = Array.from({ length: 2000 }, (_, index) =>
    named(`Guest ${index}`, { editionMet }),
  );

  await openContacts({ contacts });

  expect((await screen.findAllByText(/^Guest/)).length).toBeLessThan(30);
});

test('one edition is exported without the others', async () => {
  const contacts = [
    named('Marta', { editionMet: aFakeEdition({ name: 'Cold Days' }) }),
    named('Yuki'),
  ];
  const phone = await openContacts({ contacts });

  await tap('Export', /^Cold Days/, /^CSV/);

  expect(phone.files.shared[0].text.split('\r\n').slice(1)).toEqual([
    expect.stringMatching(/^Marta,/),
  ]);
});

describe('among contacts from earlier editions', () => {
  function openThree() {
    const edition = aFakeEdition();
    const contacts = [
      named('Flagged', { followUp: true }),
      named('Returning', { sharedEditionIds: [edition.id] }),
      named('Neither'),
    ];
    return openContacts({ editions: [edition], contacts });
  }

  test.each([
    ['To follow up', 'Flagged'],
    ['At this event', 'Returning'],
  ])('"%s" leaves only %s', async (filter, name) => {
    await openThree();

    await tap(filter);

    expect(await screen.findByText(/^(Flagged|Returning|Neither)$/)).toHaveTextContent(name);
  });

  test('the one who has joined this edition is marked "Here too"', async () => {
    await openThree();

    expect(await screen.findByRole('button', { name: /Here too/ })).toHaveTextContent(/Returning/);
  });
});

describe('a note', () => {
  test('saves itself', async () => {
    const { rita } = await openMarta();

    await type('Your note', 'Send a quote');

    await waitFor(async () => expect((await contactsOf(rita))[0].note).toBe('Send a quote'));
  });

  test('written offline survives a restart and reaches the server once', async () => {
    const phone = await openContacts({ contacts: [named('Marta')] });
    await phone.goOffline();
    for (const text of ['Send', 'Send a quote']) {
      await tap('Marta');
      await type('Your note', text);
      await tap('Back');
    }

    await phone.restart();
    await phone.goOnline();

    await waitFor(() =>
      expect(phone.api.received('PATCH /contacts/:userId')).toEqual([{ note: 'Send a quote' }]),
    );
  });
});

test('the reasons of a contact open as they stood, after interests have changed', async () => {
  const { rita, edition } = await openMarta();
  await declare(rita, edition, { seeks: ['Customs'] });

  await tap('Why?');

  await expectText('You offer');
});

describe('e-mail', () => {
  test('is shared by its switch', async () => {
    const { rita, marta } = await openMarta();

    await tap('Share my e-mail with Marta');

    await waitFor(async () => expect((await contactsOf(marta))[0].email).toBe(rita.email));
  });

  test('is not shown as withdrawn until the server has heard', async () => {
    const phone = await openContacts({ contacts: [named('Marta', { shareEmail: true })] });
    await phone.goOffline();

    await tap('Marta', /^Share my e-mail/);

    await expectText('Waiting to send');
    expect(await control(/^Share my e-mail/)).toBeChecked();
  });

  test('that a contact shares opens the mail app', async () => {
    await openContacts({ contacts: [named('Marta', { email: 'marta+fair@example.com' })] });

    await tap('Marta', /^marta\+fair/);

    expect(openURL).toHaveBeenCalledWith('mailto:marta%2Bfair@example.com');
  });
});

test('a contact is removed after a confirmation', async () => {
  await openMarta();

  await tap('More actions', 'Remove contact', 'Remove contact');

  await expectText('No contacts yet');
});

test('leaving an event keeps its contacts and their heading', async () => {
  await openMarta();
  await tap('Back', 'Profile', /^Leave event/, 'Leave event');
  await expectText('No events yet. Enter an invite code.');

  await tap('Contacts');

  await expectText('Freight Forum');
  await expectText('Marta Oliveira');
});
