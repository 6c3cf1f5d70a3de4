import type { EditionSummary } from '@wellmet/contract/editions';
import type { ImportQuery, SheetLayout, SkippedRow } from '@wellmet/contract/imports';
import { ZodError } from 'zod';
import { Refusal } from '../http/errors.ts';
import { countOf, excerpt } from './wording.ts';

export interface Upload extends ImportQuery {
  bytes: Buffer;
  edition: EditionSummary;
}

/** Thrown while a row is read, to leave it out for the reason given. */
export class Skip extends Error {}

/** One row of a file of any format, not yet read. */
export interface Entry<Item> {
  row: number;
  /** What to call the row if it is skipped. */
  title: string;
  read: () => Item;
}

export type Numbered<Item> = Item & { row: number };

export interface Reading<Item> {
  rows: Numbered<Item>[];
  skipped: SkippedRow[];
  warnings: string[];
  layout: SheetLayout | null;
}

export function refuseFile(message: string): never {
  throw new Refusal('unreadable-file', message);
}

export function refuseIfOver(limit: number, noun: string, count: number): void {
  if (count <= limit) return;
  throw new Refusal('too-large', `That file would pass the limit of ${countOf(limit, noun)}.`);
}

function reasonFor(error: unknown): string {
  if (error instanceof Skip) return error.message;
  const issue = error instanceof ZodError ? error.issues[0] : undefined;
  if (!issue) throw error;
  return `Check the ${String(issue.path[0])}. ${issue.message}`;
}

/** Reads each entry and checks what it gives. One that fails either step is skipped. */
export function readEntries<Draft, Item>(
  entries: Entry<Draft>[],
  check: (draft: Draft, row: number) => Item,
): Reading<Item> {
  const reading: Reading<Item> = { rows: [], skipped: [], warnings: [], layout: null };
  for (const { row, title, read } of entries) {
    try {
      reading.rows.push({ ...check(read(), row), row });
    } catch (error) {
      reading.skipped.push({ row, title: excerpt(title), reason: reasonFor(error) });
    }
  }
  return reading;
}
