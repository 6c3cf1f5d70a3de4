import type { ImportedRow, ImportReport } from '@wellmet/contract/imports';
import type { Reading } from './reading.ts';

const MAX_ROWS_LISTED = 1000;

interface Outcome extends Omit<Reading<unknown>, 'rows'> {
  added: ImportedRow[];
  /** The rows that the edition has already, changed or not. */
  known: ImportedRow[];
}

export function reportOf({ added, known, skipped, warnings, layout }: Outcome): ImportReport {
  const updated = known.filter(({ changes }) => changes.length > 0);
  return {
    added: added.length,
    updated: updated.length,
    unchanged: known.length - updated.length,
    skipped: skipped.toSorted((first, second) => first.row - second.row),
    addedRows: added.slice(0, MAX_ROWS_LISTED),
    updatedRows: updated.slice(0, MAX_ROWS_LISTED),
    warnings,
    layout,
  };
}
