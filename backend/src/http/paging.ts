import type { Page } from '@wellmet/contract/fields';
import type { ZodType } from 'zod';
import { Refusal } from './errors.ts';

const PAGE_SIZE = 30;

/** A paged query asks for one row more than a page, to learn whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

/** A cursor holds the sort key of the last row shown, so a change above it moves nothing below. */
export function pageOf<Row, Item>(
  rows: Row[],
  sortKeyOf: (row: Row) => unknown[],
  itemOf: (row: Row) => Item,
): Page<Item> {
  const lastShown = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(itemOf),
    nextCursor: lastShown
      ? Buffer.from(JSON.stringify(sortKeyOf(lastShown))).toString('base64url')
      : null,
  };
}

export function readCursor<SortKey>(
  cursor: string | undefined,
  sortKey: ZodType<SortKey>,
): SortKey | undefined {
  if (!cursor) return undefined;
  try {
    return sortKey.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid-input', 'cursor: Use a nextCursor that this list gave.');
  }
}
