import { screen, waitFor } from '@testing-library/react-native';
import { refusal } from '@wellmet/dev/fake-api/refusal';
import { control, expectNoText, expectText, tap, type } from '@wellmet/test/app/actions';
import { aPhoneOf, aPhoneOnFakeApi } from '@wellmet/test/app/phone';
import { anAttendee, anEdition, join } from '@wellmet/test/builders/editions';
import { aConnectedPair, aMatchedPair, suggestedNames } from '@wellmet/test/builders/networking';

async function openAsRita() {
  const pair = await aMatchedPair();
  const phone = aPhoneOf(pair.rita);
  await phone.open(pair.edition);
  await expectText('Marta Oliveira');
  return { ...pair, phone };
}

async function openFromSearch(name) {
  await type('Search name, role or company', name);
  await expectNoText('Topic');
  await tap(new RegExp(`^${name}`));
}

describe('an empty list says why', () => {
  test.each([
    ['This event has no topics yet', [], undefined],
    ['What brings you here?', ['Pricing'], undefined],
    ['Nobody matches your interests yet', ['Pricing'], ['Pricing']],
  ])('%s', async (title, topics, offers) => {
    const edition = await anEdition({ topics });

    await aPhoneOf(await anAttendee(edition, { offers })).open(edition);

    await expectText(title);
  });

  test('Nobody matches this filter', async () => {
    await openAsRita();

    await tap('Offers what I seek');

    await expectText('Nobody matches this filter');
  });
});

test('someone who is not visible is shown the way to change it', async () => {
  const edition = await anEdition();
  await aPhoneOf(await anAttendee(edition, { visibility: 'nobody' })).open(edition);

  await tap('Change visibility');

  await expectText('Who can see your profile');
});

test('reasons after the third are folded behind "More reasons"', async () => {
  const edition = await anEdition({ topics: ['Air', 'Rail', 'Road', 'Sea'] });
  await anAttendee(edition, { offers: edition.topics });
  await aPhoneOf(await anAttendee(edition, { offers: edition.topics })).open(edition);
  await expectText('Shared topic: Road');
  await expectNoText('Shared topic: Sea');

  await tap('More reasons');

  await expectText('Shared topic: Sea');
});

test('someone met before is marked so, with Message in place of Connect', async () => {
  const { rita, marta } = await aConnectedPair();
  const next = await anEdition({ name: 'Next Year' });
  await join(rita, next, { offers: ['Pricing'] });
  await join(marta, next, { offers: ['Pricing'] });

  await aPhoneOf(rita).open(next);

  await expectText('Met at Freight Forum');
  expect(await control('Message Marta Oliveira')).toBeOnTheScreen();
});

describe('"Why?"', () => {
  test('reads as sentences to a screen reader', async () => {
    await openAsRita();

    await tap('Why?');

    expect(
      await screen.findByLabelText(
        'You complement each other on Logistics. You offer Logistics, and Marta seeks Logistics. ' +
          'Complement rule. One of you offers a topic that the other seeks.',
      ),
    ).toBeOnTheScreen();
  });

  test('shows nothing of someone who has since chosen Nobody', async () => {
    const phone = aPhoneOnFakeApi();
    phone.api.routes['GET /editions/:editionId/people/:userId'] = () => refusal('not-found');
    await phone.open();

    await tap('Why?');

    await expectText('This profile is not available at this event.');
  });

  test('works offline for a saved card', async () => {
    const { phone } = await openAsRita();
    await waitFor(() => expect(phone.savedText()).toContain('complement'));
    await phone.goOffline();
    await phone.restart();

    await tap('Why?');

    await expectText('Marta seeks');
  });
});

describe('hiding', () => {
  async function hideMarta(note = '') {
    const opened = await openAsRita();
    await tap('Hide Marta Oliveira');
    await type('Private note (optional)', note);
    await tap('Hide');
    await expectNoText('Marta Oliveira');
    return opened;
  }

  test('reaches the server', async () => {
    const { rita, edition } = await hideMarta();

    await waitFor(async () => expect(await suggestedNames(rita, edition)).toEqual([]));
  });

  test('can be undone from the toast', async () => {
    await hideMarta();

    await tap('Undo');

    await expectText('Marta Oliveira');
  });

  test('keeps my note on the Hidden list', async () => {
    await hideMarta('Spoke last week');

    await tap('Hidden');

    await expectText('“Spoke last week”');
  });

  test('is reversed from the Hidden list', async () => {
    await hideMarta();

    await tap('Hidden', 'Bring back Marta Oliveira', 'Back');

    await expectText('You complement each other on Logistics');
  });

  test("is given on the person's screen as why they are not suggested", async () => {
    await hideMarta();

    await openFromSearch('Marta');

    await expectText('You hid Marta from your suggestions.');
  });
});

test('the screen of someone with no topic in common says so', async () => {
  const { edition } = await openAsRita();
  await anAttendee(edition, { name: 'Yuki Tanabe', offers: ['Customs'] });

  await openFromSearch('Yuki');

  await expectText('You and Yuki have no topic in common at this event.');
});

describe('blocking', () => {
  const blockMarta = () => tap(/^Marta Oliveira/, 'More actions', 'Block', 'Block');

  test('takes the person out of People', async () => {
    await openAsRita();

    await blockMarta();

    await expectText('Nobody matches your interests yet');
  });

  test('is undone from Profile', async () => {
    await openAsRita();
    await blockMarta();
    await expectText('Nobody matches your interests yet');

    await tap('Profile', 'Blocked people', 'Unblock Marta Oliveira', 'Back', 'People');

    await expectText('Marta Oliveira');
  });

  test('does not claim to be in force while offline', async () => {
    const { phone } = await openAsRita();
    await phone.goOffline();

    await blockMarta();

    await expectText(/^Waiting to send/);
    await expectText('Marta Oliveira');
  });
});
