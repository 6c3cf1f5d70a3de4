import type { Columns, ImportField } from '@wellmet/contract/imports';
import { foldForSearch } from '@wellmet/contract/search';
import { countFilled, holdsAddress, type Line } from './lines.ts';

/** How far down a sheet its header can be. */
export const MAX_HEADER_DEPTH = 30;

/** The headings that each field goes by, the surest first. */
export type Headings = Partial<Record<ImportField, string[]>>;

/** "E-Mail Address" and "email_address" are one heading. */
export function foldHeading(heading: string): string {
  return foldForSearch(heading).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Of equals, the first. */
export function highest<Item>(items: Item[], scoreOf: (item: Item) => number): Item | undefined {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}

export function guessColumns(header: string[], headings: Headings): Columns {
  const folded = header.map(foldHeading);
  const guesses = Object.entries(headings).flatMap(([field, names]) => {
    const name = names.map(foldHeading).find((candidate) => folded.includes(candidate));
    return name ? [[field, folded.indexOf(name)]] : [];
  });
  return Object.fromEntries(guesses);
}

function countFieldsNamed({ cells }: Line, headings: Headings): number {
  return Object.keys(guessColumns(cells, headings)).length;
}

/** How many fields the best candidate for a header names. */
export function scoreAsTable(lines: Line[], headings: Headings): number {
  const top = lines.slice(0, MAX_HEADER_DEPTH);
  return Math.max(0, ...top.map((line) => countFieldsNamed(line, headings)));
}

export function findHeader(lines: Line[], headings: Headings): Line | undefined {
  const top = lines.slice(0, MAX_HEADER_DEPTH);
  const best = highest(top, (line) => countFieldsNamed(line, headings));
  if (best && countFieldsNamed(best, headings) >= 2) return best;

  // Headings that we do not know: the first full row above any address. A title is narrower.
  const firstAddress = top.findIndex(({ cells }) => cells.some(holdsAddress));
  const candidates = firstAddress === -1 ? top : top.slice(0, firstAddress);
  const width = Math.max(2, ...top.map(countFilled));
  return (
    candidates.find((line) => countFilled(line) > width / 2) ??
    candidates.findLast((line) => countFieldsNamed(line, headings) > 0)
  );
}
