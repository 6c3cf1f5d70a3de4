import { MAX_TOPICS } from '@wellmet/contract/editions';
import { anEdition } from '@wellmet/test/builders/editions';
import { aMatchedPair, suggestedNames } from '@wellmet/test/builders/networking';
import { expect, test } from 'vitest';

const topicsOf = async ({ organizer, path }) => (await organizer.get(`${path}/topics`)).body.items;
const add = ({ organizer, path }, name) => organizer.post(`${path}/topics`).send({ name });

async function pathOf(edition, topicName) {
  const { id } = (await topicsOf(edition)).find(({ name }) => name === topicName);
  return `${edition.path}/topics/${id}`;
}

test('each topic says how many people declared it', async () => {
  const { edition } = await aMatchedPair();

  expect(await topicsOf(edition)).toMatchObject([
    { name: 'Customs', declaredBy: 0 },
    { name: 'Logistics', declaredBy: 2 },
    { name: 'Pricing', declaredBy: 0 },
  ]);
});

test('a topic that is sent twice is added once', async () => {
  const edition = await anEdition({ topics: [] });

  await add(edition, 'Ports, inland').expect(201);
  await add(edition, 'Ports, inland').expect(201);

  expect(await topicsOf(edition)).toMatchObject([{ name: 'Ports, inland' }]);
});

test('renaming a topic keeps everyone’s interest in it', async () => {
  const { edition, rita } = await aMatchedPair();

  await edition.organizer.patch(await pathOf(edition, 'Logistics')).send({ name: 'Freight' });

  const { body } = await rita.get(`${edition.path}/interests`);
  expect(body.items).toEqual([{ topic: 'Freight', side: 'offer' }]);
});

test('a topic cannot take another’s name, whatever its case', async () => {
  const edition = await anEdition();
  const path = await pathOf(edition, 'Logistics');

  const { body } = await edition.organizer.patch(path).send({ name: 'PRICING' });

  expect(body.error.code).toBe('name-taken');
});

test('removing a topic ends the suggestions that rested on it', async () => {
  const { edition, rita } = await aMatchedPair();

  await edition.organizer.delete(await pathOf(edition, 'Logistics'));

  expect(await suggestedNames(rita, edition)).toEqual([]);
});

test('a topic past the limit is refused', async () => {
  const topics = Array.from({ length: MAX_TOPICS }, (_, index) => `Topic ${index}`);

  const { body } = await add(await anEdition({ topics }), 'One more');

  expect(body.error.message).toBe('An event can have at most 100 topics.');
});

test.each(['abc', '99999999999'])('%s is refused as a topic’s id', async (id) => {
  const { organizer, path } = await anEdition();

  expect((await organizer.delete(`${path}/topics/${id}`)).status).toBe(400);
});
