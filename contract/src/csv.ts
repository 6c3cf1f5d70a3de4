import Papa from 'papaparse';

// Without it Excel reads the file in the computer's own encoding, and accents break.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa's own pattern misses a formula that holds a line break.
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

/** A spreadsheet that Excel opens with its accents, and in which no cell runs as a formula. */
export function toCsv(rows: string[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: STARTS_A_FORMULA });
}
