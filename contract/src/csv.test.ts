import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { toCsv } from './csv.ts';

const readBack = (cell) => Papa.parse(toCsv([[cell, 'next']]), { delimiter: ',' }).data[0][0];

test('a file starts with the mark that makes Excel read UTF-8', () => {
  expect([...Buffer.from(toCsv([['Zoë']])).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])('%j stays text', (cell) => {
  expect(readBack(cell)).toBe(`'${cell}`);
});

test('separators, quotes and line breaks come back whole', () => {
  expect(readBack('Acme; "Labs", Inc.\nLisbon')).toBe('Acme; "Labs", Inc.\nLisbon');
});
