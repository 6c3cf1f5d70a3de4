/** A spreadsheet's row that is not empty, with the number that a spreadsheet program shows. */
export interface Line {
  row: number;
  cells: string[];
  /** A stray quotation mark has pulled the rows below into this one. */
  hasOpenQuote?: boolean;
}

export interface Sheet {
  name: string;
  lines: Line[];
}

const INVISIBLE = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const ANY_SPACE = /\p{Zs}/gu;

// Exports, ours among them, put it before text that a spreadsheet would run as a formula.
const GUARDING_APOSTROPHE = /^'(?=[=+\-@])/;

export function tidyCell(cell: string): string {
  return cell
    .normalize()
    .replace(INVISIBLE, '')
    .replace(ANY_SPACE, ' ')
    .trim()
    .replace(GUARDING_APOSTROPHE, '');
}

export function countFilled({ cells }: Line): number {
  return cells.filter(Boolean).length;
}

export function holdsAddress(cell: string): boolean {
  return /\S@\S/.test(cell);
}
