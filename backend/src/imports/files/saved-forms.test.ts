import { aWorkbook } from '@wellmet/dev/workbook';
import { attendeesFrom, lines } from '@wellmet/test/builders/imports';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';

const ROWS = [
  ['Full name', 'E-mail'],
  ['Inês Brandão', 'ines@example.com'],
  ['Jörg O’Hara', 'joerg@example.com'],
];
const PEOPLE = ROWS.slice(1).map(([name, email]) => ({ name, email, company: '' }));
const CLEAN = lines(...ROWS.map((cells) => cells.join()));

test.each([
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['Windows-1252', iconv.encode(CLEAN, 'windows-1252')],
  ['UTF-16', iconv.encode(CLEAN, 'utf-16')],
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['mixed line endings', CLEAN.replace('\n', '\r\n')],
  ['a title above the header', `Freight Forum, Lisbon\n\n${CLEAN.replaceAll(',', ';')}`],
  ['a line that names the separator', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['empty rows', CLEAN.replaceAll('\n', '\n,\n\n')],
  ['a header in capitals', CLEAN.replace('Full name,E-mail', 'FULL_NAME,EMAIL')],
  ['non-breaking spaces', CLEAN.replaceAll(',', ' , ').replaceAll(' ', '\u00A0')],
  ['invisible characters', CLEAN.replaceAll('.com', '.com\u200B')],
  ['accents as separate characters', CLEAN.normalize('NFD')],
  ['the form of a workbook', aWorkbook({ Guests: [['Freight Forum'], [], ...ROWS] })],
])('a file with %s gives what the clean file gives', async (_, file) => {
  expect(await attendeesFrom(file)).toMatchObject({ people: PEOPLE, skipped: [] });
});

test('an encoding that can only be estimated is named', async () => {
  const { warnings } = await attendeesFrom(iconv.encode(CLEAN, 'windows-1252'));

  expect(warnings).toEqual([expect.stringContaining('read as windows-1252')]);
});

test('rows have the numbers that a spreadsheet shows', async () => {
  const file = lines('Guests', '', 'Name,Email', '"Ana\nReis",ana@example.com', '', 'Bo,');

  expect((await attendeesFrom(file)).skipped).toMatchObject([{ row: 6, title: 'Bo' }]);
});

test('a row that a stray comma has shifted is skipped', async () => {
  const file = lines('Email,Name,Company', 'ana@example.com,Reis, Ana,Tejo');

  expect((await attendeesFrom(file)).skipped[0].reason).toMatch(/more cells than the header/);
});

test('of several sheets the one with a header is read, and the others are named', async () => {
  expect(await attendeesFrom(aWorkbook({ Notes: [['Do not share']], Guests: ROWS }))).toMatchObject(
    {
      people: PEOPLE,
      warnings: ['Only the sheet “Guests” is read, and not “Notes”.'],
    },
  );
});

test('another sheet can be chosen', async () => {
  const workbook = aWorkbook({ Guests: ROWS, Speakers: [['Email'], ['ana@example.com']] });

  const { people } = await attendeesFrom(workbook, { sheet: 'Speakers' });

  expect(people).toMatchObject([{ email: 'ana@example.com' }]);
});
