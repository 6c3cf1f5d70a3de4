import { attendeesFrom, lines } from '@wellmet/test/builders/imports';
import { expect, test } from 'vitest';

test.each(['\n', ', ', ';', '\t', ' ', ',\n'])(
  'pasted addresses can have %j between them',
  async (gap) => {
    const addresses = ['ana@example.com', 'bo@example.com', 'cy@example.com'];

    const { people } = await attendeesFrom(addresses.join(gap));

    expect(people).toEqual(addresses.map((email) => ({ email, name: '', company: '' })));
  },
);

test('addresses copied from a mail program keep their names', async () => {
  const { people } = await attendeesFrom('"Reis, Ana" <ana@example.com>; Bo Lind <bo@example.com>');

  expect(people).toMatchObject([
    { email: 'bo@example.com', name: 'Bo Lind' },
    { email: 'ana@example.com', name: 'Reis, Ana' },
  ]);
});

test('the numbers of a list are not part of its addresses', async () => {
  const { people } = await attendeesFrom(lines('1. ana@example.com', '2. bo@example.com'));

  expect(people).toMatchObject([{ email: 'ana@example.com' }, { email: 'bo@example.com' }]);
});

test('a word before an address is never joined to it', async () => {
  expect(await attendeesFrom('Dr. bo@example.com')).toMatchObject({
    added: 0,
    skipped: [{ row: 1 }],
  });
});

test('a mistyped first address is reported, and not taken for a header', async () => {
  const { skipped } = await attendeesFrom(lines('ana.example.com', 'bo@example.com'));

  expect(skipped).toMatchObject([
    { row: 1, reason: '“ana.example.com” is not an e-mail address.' },
  ]);
});

test('a sentence above a line of addresses loses none of them', async () => {
  const text = lines('Hello, here is the list', 'ana@example.com, bo@example.com, cy@example.com');

  expect((await attendeesFrom(text)).added).toBe(3);
});

test('rows with no header are all read, and their columns can be chosen', async () => {
  const rows = lines('Ana Reis\tana@example.com', 'Bo Lind\tbo@example.com');

  const { people } = await attendeesFrom(rows, { columns: '{"name":0}' });

  expect(people).toMatchObject([{ name: 'Ana Reis' }, { name: 'Bo Lind' }]);
});

test('a cell with two addresses is skipped, not halved', async () => {
  const file = lines('Name,Email', 'Ana,ana@example.com; bo@example.com');

  expect(await attendeesFrom(file)).toMatchObject({ added: 0, skipped: [{ row: 2 }] });
});
