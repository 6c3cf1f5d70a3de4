import type { Columns, ImportField, SheetLayout } from '@wellmet/contract/imports';
import { refuseFile, refuseIfOver, Skip, type Entry } from '../reading.ts';
import { excerpt, quoted, quotedList } from '../wording.ts';
import { readCsv } from './csv.ts';
import { findHeader, foldHeading, highest, scoreAsTable, type Headings } from './header.ts';
import type { Line } from './lines.ts';
import type { Spreadsheet } from './open-file.ts';
import { readWorkbook } from './workbook.ts';

const MAX_COLUMNS = 1000;

export interface Table extends Pick<SheetLayout, 'sheet' | 'sheets'> {
  /** Empty if the sheet has none. */
  header: string[];
  /** The rows under the header. */
  lines: Line[];
}

/** A row's text by field. A field with no column is absent, and an empty cell is ''. */
export type Cells = Partial<Record<ImportField, string>>;

/** Reads the sheet that is named, or else the one whose header fits best. */
export async function readTable(
  file: Spreadsheet,
  wanted: { headings: Headings; maxRows: number; sheet?: string },
): Promise<Table> {
  const { headings, maxRows } = wanted;
  const all =
    file.format === 'csv'
      ? [readCsv(file.text, headings, maxRows)]
      : await readWorkbook(file.bytes);
  const sheets = all.filter(({ lines }) => lines.length > 0);
  const sheet = wanted.sheet
    ? sheets.find(({ name }) => name === wanted.sheet)
    : highest(sheets, ({ lines }) => scoreAsTable(lines, headings));
  if (!sheet) {
    refuseFile(wanted.sheet ? `There is no sheet ${quoted(wanted.sheet)}.` : 'That file is empty.');
  }

  const header = findHeader(sheet.lines, headings);
  return {
    sheet: sheet.name,
    sheets: sheets.map(({ name }) => name),
    header: header?.cells ?? [],
    lines: sheet.lines.filter(({ row }) => row > (header?.row ?? 0)),
  };
}

export function columnIndexesOf({ header, lines }: Table): number[] {
  const width = lines.reduce((most, { cells }) => Math.max(most, cells.length), header.length);
  refuseIfOver(MAX_COLUMNS, 'column', width);
  return Array.from({ length: width }, (_, index) => index);
}

export function valuesIn({ lines }: Table, column: number | null | undefined): string[] {
  return lines.map(({ cells }) => cells[column ?? -1] ?? '').filter(Boolean);
}

export function cellsOf({ cells }: Line, columns: Columns): Cells {
  const chosen = Object.entries(columns).flatMap(([field, column]) =>
    column === null ? [] : [[field, cells[column] ?? '']],
  );
  return Object.fromEntries(chosen);
}

export function entriesOf<Item>(
  { header, lines }: Table,
  columns: Columns,
  reader: { titleOf: (cells: Cells) => string | undefined; read: (cells: Cells) => Item },
): Entry<Item>[] {
  return lines.map((line) => {
    if (line.hasOpenQuote) {
      refuseFile(`Row ${line.row} has a stray quotation mark, which hides the rows after it.`);
    }
    const cells = cellsOf(line, columns);
    return {
      row: line.row,
      title: reader.titleOf(cells) || line.cells.filter(Boolean).join(', '),
      read() {
        if (header.length > 0 && line.cells.slice(header.length).some(Boolean)) {
          throw new Skip('It has more cells than the header. Put quotes around text with commas.');
        }
        return reader.read(cells);
      },
    };
  });
}

export function layoutOf(table: Table, columns: Columns): SheetLayout {
  const headings = columnIndexesOf(table).map((column) => ({
    title: excerpt(table.header[column] ?? ''),
    example: excerpt(table.lines.find(({ cells }) => cells[column])?.cells[column] ?? ''),
  }));
  return { sheet: table.sheet, sheets: table.sheets, headings, columns };
}

/** Says where there was more than one sheet or column to choose from. */
export function warnOfChoices({ sheet, sheets, header }: Table, columns: Columns): string[] {
  const folded = header.map(foldHeading);
  const warnings = Object.values(columns)
    .filter((column) => column !== null)
    .filter((column) => folded.filter((name) => name && name === folded[column]).length > 1)
    .map((column) => {
      const heading = quoted(header[column] ?? '');
      return `Several columns are called ${heading}. Column ${column + 1} is the one read.`;
    });

  const others = sheets.filter((name) => name !== sheet);
  if (others.length > 0) {
    warnings.push(`Only the sheet ${quoted(sheet)} is read, and not ${quotedList(others)}.`);
  }
  return warnings;
}
