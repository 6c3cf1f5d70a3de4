import { expectNoText, expectText, tap, type } from '@wellmet/test/app/actions';
import { aPhoneOf } from '@wellmet/test/app/phone';
import { anAttendee, anEdition, join } from '@wellmet/test/builders/editions';

const HUNDRED_TOPICS = Array.from({ length: 100 }, (_, index) => `Topic ${index + 100}`);

test('saving refreshes People at once', async () => {
  const edition = await anEdition();
  await anAttendee(edition, { offers: ['Pricing'] });
  await aPhoneOf(await anAttendee(edition)).open(edition);

  await tap('Choose my interests', 'Offer Pricing', 'Save');

  await expectText('Shared topic: Pricing');
});

test('the last of a hundred topics can be found', async () => {
  const edition = await anEdition({ topics: HUNDRED_TOPICS });
  await aPhoneOf(await anAttendee(edition)).open(edition);

  await tap('My interests');
  await type('Search topics', '199');

  await expectText('Topic 199');
  await expectNoText('Topic 100');
});

test('an eleventh topic is not taken', async () => {
  const edition = await anEdition({ topics: HUNDRED_TOPICS });
  await aPhoneOf(await anAttendee(edition, { offers: HUNDRED_TOPICS.slice(-10) })).open(edition);

  await tap('My interests', 'Seek Topic 100');

  await expectText(/You can choose up to 10 topics/);
  await expectText('10 of 10 chosen');
});

describe("last edition's matching interests", () => {
  async function openThemAtTheNextEdition() {
    const last = await anEdition({ name: 'Last Year' });
    const user = await anAttendee(last, { offers: ['Logistics'], seeks: ['Customs'] });
    const next = await anEdition({ name: 'This Year', topics: ['logistics', 'Robots'] });
    await join(user, next);
    await aPhoneOf(user).open(next);
    await tap('My interests');
    await expectText('The same as at Last Year?');
  }

  test('are not applied unasked', async () => {
    await openThemAtTheNextEdition();

    await expectText('0 of 10 chosen');
  });

  test('fill the form when confirmed', async () => {
    await openThemAtTheNextEdition();

    await tap('Use these');

    await expectText('1 of 10 chosen');
  });
});
