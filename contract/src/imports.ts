import { z } from 'zod';
import { text } from './fields.ts';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORTED_ATTENDEES = 50_000;

/** What a spreadsheet's columns can hold. */
export const IMPORT_FIELDS = {
  attendees: ['email', 'name', 'firstName', 'lastName', 'company', 'status', 'cancelled'],
  agenda: [
    'title',
    'date',
    'start',
    'endDate',
    'end',
    'duration',
    'room',
    'track',
    'speakers',
    'description',
    'id',
  ],
} as const;
export type ImportKind = keyof typeof IMPORT_FIELDS;
export type ImportField<Kind extends ImportKind = ImportKind> =
  (typeof IMPORT_FIELDS)[Kind][number];

/** Without a column for these, no row can be imported. */
export const NEEDED_FIELDS: ImportField[] = ['email', 'title', 'start'];

/** The column that each field is read from, counted from 0. Null means none. */
const columns = z.partialRecord(
  z.enum([...IMPORT_FIELDS.attendees, ...IMPORT_FIELDS.agenda]),
  z.int().min(0).nullable(),
);
export type Columns = z.infer<typeof columns>;

const json = text(1000).transform((value, context): unknown => {
  try {
    return JSON.parse(value);
  } catch {
    context.addIssue('Use JSON, such as {"email":2}.');
    return z.NEVER;
  }
});

export const importQuery = z.object({
  filename: text(1000).optional(),
  preview: z.stringbool('Use true or false.').default(false),
  /** The name of the workbook's sheet to read. */
  sheet: text(200).optional(),
  /** Corrections to the columns that are guessed from the header. */
  columns: json.pipe(columns).optional(),
});
export type ImportQuery = z.infer<typeof importQuery>;

/** How a spreadsheet was read. */
export interface SheetLayout {
  /** A CSV file has one sheet, with an empty name. */
  sheets: string[];
  sheet: string;
  headings: { title: string; example: string }[];
  columns: Columns;
}

export interface SkippedRow {
  /** The row of a spreadsheet, the line of a pasted list, or an event's place in its file. */
  row: number;
  title: string;
  reason: string;
}

export interface FieldChange {
  field: ImportField;
  /** An instant for `start` and `end`, and otherwise the beginning of the text. */
  before: string;
}

export interface ImportedRow {
  row: number;
  title: string;
  details: string[];
  startsAt?: string;
  changes: FieldChange[];
}

export interface ImportReport {
  added: number;
  updated: number;
  unchanged: number;
  skipped: SkippedRow[];
  /** The first of the rows that `added` counts, as `updatedRows` are of `updated`. */
  addedRows: ImportedRow[];
  updatedRows: ImportedRow[];
  warnings: string[];
  /** Null unless the file is a spreadsheet. */
  layout: SheetLayout | null;
}
