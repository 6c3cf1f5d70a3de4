import { anAttendee, anEdition, declare, join } from '@wellmet/test/builders/editions';
import { expect, test } from 'vitest';

const TWENTY_TOPICS = Array.from({ length: 20 }, (_, index) => `Topic ${index}`);
const interestsOf = async (user, edition) =>
  (await user.get(`${edition.path}/interests`)).body.items;

test('saving replaces what was declared', async () => {
  const edition = await anEdition();
  const user = await anAttendee(edition, { offers: ['Logistics'] });

  await declare(user, edition, { seeks: ['Pricing'] });

  expect(await interestsOf(user, edition)).toEqual([{ topic: 'Pricing', side: 'seek' }]);
});

test('interests stay in the edition that they were declared for', async () => {
  const user = await anAttendee(await anEdition(), { offers: ['Logistics'] });
  const next = await anEdition();
  await join(user, next);

  expect(await interestsOf(user, next)).toEqual([]);
});

test('an eleventh topic is refused', async () => {
  const edition = await anEdition({ topics: TWENTY_TOPICS });

  const { body } = await declare(edition.organizer, edition, {
    offers: TWENTY_TOPICS.slice(0, 11),
  });

  expect(body.error.message).toBe('interests: Choose at most 10 topics.');
});

test('two saves at once do not add up', async () => {
  const edition = await anEdition({ topics: TWENTY_TOPICS });

  await Promise.all([
    declare(edition.organizer, edition, { offers: TWENTY_TOPICS.slice(0, 10) }),
    declare(edition.organizer, edition, { offers: TWENTY_TOPICS.slice(10) }),
  ]);

  expect(await interestsOf(edition.organizer, edition)).toHaveLength(10);
});

test('both sides of one topic are refused', async () => {
  const edition = await anEdition();

  const response = await declare(edition.organizer, edition, {
    offers: ['Pricing'],
    seeks: ['pricing'],
  });

  expect(response.status).toBe(400);
});

test('a topic that is off the list is dropped by name, and the rest is kept', async () => {
  const edition = await anEdition();

  const { body } = await declare(edition.organizer, edition, { offers: ['Pricing', 'Zeppelins'] });

  expect(body).toEqual({ items: [{ topic: 'Pricing', side: 'offer' }], dropped: ['Zeppelins'] });
});
