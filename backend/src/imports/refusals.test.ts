import { MAX_ROOMS, MAX_SESSIONS } from '@wellmet/contract/agenda';
import { MAX_IMPORTED_ATTENDEES } from '@wellmet/contract/imports';
import { aWorkbook } from '@wellmet/dev/workbook';
import { anEdition } from '@wellmet/test/builders/editions';
import { attendeesFrom, lines, refusalOf } from '@wellmet/test/builders/imports';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

const MEGABYTE = 2 ** 20;

const rows = (length, rowOf) => Array.from({ length }, (_, index) => rowOf(index)).join('\n');
const guests = (count) =>
  lines(
    'Email',
    rows(count, (index) => `guest${index}@example.com`),
  );

test.each([
  ['nothing in it', '', /“list” is empty/],
  ['only a header', 'Name,Email', /no attendees under it/],
  ['a PDF in it', '%PDF-1.7 ana@example.com', /format that cannot be imported/],
  ['a NUL in it', 'Email,Name\nana@example.com,Ana\0Reis', /NUL character/],
  ['the old Excel format', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old XLS workbook/],
  ['half a workbook', aWorkbook({ Guests: [['Email']] }).subarray(0, 200), /damaged/],
  ['another kind of archive', zipSync({ 'content.xml': new Uint8Array(9) }), /not an Excel/],
  ['a calendar in it', 'BEGIN:VCALENDAR\nEND:VCALENDAR', /calendar/],
  ['an unclosed quote', lines('Email,Name', 'a@example.com,"Ana', 'b@example.com,Bo'), /Row 2/],
])('a file with %s is refused with its cause', async (_, file, cause) => {
  const refusal = await refusalOf('attendees', file, { filename: 'list' });

  expect(refusal).toMatch(new RegExp(`^400 .*${cause.source}`));
});

test('corrections that are not JSON are refused', async () => {
  expect(await refusalOf('attendees', guests(1), { columns: 'email' })).toMatch(/^400 columns: /);
});

test('a JSON body is refused with the way to send a file', async () => {
  const { organizer, path } = await anEdition();

  const { body } = await organizer.post(`${path}/imports/agenda`).send({ schedule: {} });

  expect(body.error.message).toMatch(/application\/octet-stream/);
});

test('a file over 20 MB is refused', async () => {
  expect(await refusalOf('attendees', Buffer.alloc(20 * MEGABYTE + 1))).toMatch(/^413 .*20 MB/);
});

test('a file with as many attendees as the limit is read', async () => {
  const { added } = await attendeesFrom(guests(MAX_IMPORTED_ATTENDEES), { preview: true });

  expect(added).toBe(50_000);
});

test('a file with one attendee more is refused', async () => {
  const refusal = await refusalOf('attendees', guests(MAX_IMPORTED_ATTENDEES + 1));

  expect(refusal).toMatch(/^413 .*50,000 attendees/);
});

test('a file with too many sessions is refused', async () => {
  const file = lines(
    'Title,Start',
    rows(MAX_SESSIONS + 1, () => 'Talk,9:00'),
  );

  expect(await refusalOf('agenda', file)).toMatch(/^413 .*15,000 sessions/);
});

test('a file with too many rooms is refused', async () => {
  const file = lines(
    'Title,Date,Time,Room',
    rows(MAX_ROOMS + 1, (index) => `Talk,9 March,9:00-10:00,Room ${index}`),
  );

  expect(await refusalOf('agenda', file)).toMatch(/^413 .* rooms/);
});

test('a small workbook that unpacks to over 100 MB is refused', async () => {
  const workbook = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(101 * MEGABYTE) });

  expect(await refusalOf('attendees', workbook)).toMatch(/^413 .*unpacks to more than 100 MB/);
});

test('a workbook that exhausts the reader’s memory is refused, and the next file is read', async () => {
  const farCorner = [];
  farCorner[1_000_000] = [];
  farCorner[1_000_000][16_000] = 'stray';

  expect(await refusalOf('attendees', aWorkbook({ Guests: farCorner }))).toMatch(/^413 .*memory/);
  expect((await attendeesFrom(guests(1))).added).toBe(1);
});
