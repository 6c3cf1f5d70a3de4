import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { foundNames } from '@wellmet/test/builders/networking';
import { beforeAll, expect, test } from 'vitest';

let edition;

beforeAll(async () => {
  edition = await anEdition();
  await anAttendee(edition, { name: 'Inés Díaz', title: 'Buyer', email: 'secret@example.com' });
  await anAttendee(edition, { name: 'Łukasz Wrona', company: '100% Rail' });
  await anAttendee(edition, { name: 'Søren Nyborg', company: 'Nordhavn' });
});

test.each([
  ['diaz', ['Inés Díaz']],
  ['lukasz', ['Łukasz Wrona']],
  ['soren', ['Søren Nyborg']],
  ['SØREN', ['Søren Nyborg']],
  ['buyer', ['Inés Díaz']],
  ['nordhavn  soren', ['Søren Nyborg']],
  ['%', ['Łukasz Wrona']],
  ['_', []],
  ['\\', []],
  ['secret@example.com', []],
  ['', ['Inés Díaz', 'Łukasz Wrona', 'Søren Nyborg']],
])('searching for "%s" finds %j', async (query, names) => {
  expect(await foundNames(edition.organizer, edition, query)).toEqual(names);
});

test('people who share a name are each listed once across pages', async () => {
  const crowded = await anEdition();
  await Promise.all(Array.from({ length: 35 }, () => anAttendee(crowded, { name: 'Ana Silva' })));
  const page = async (cursor) =>
    (await crowded.organizer.get(`${crowded.path}/people`).query({ cursor })).body;

  const first = await page();
  const second = await page(first.nextCursor);

  const ids = [...first.items, ...second.items].map(({ person }) => person.id);
  expect([ids.length, new Set(ids).size]).toEqual([35, 35]);
});
