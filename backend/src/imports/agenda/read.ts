import { MAX_SESSIONS } from '@wellmet/contract/agenda';
import type { EditionSummary } from '@wellmet/contract/editions';
import type { Columns } from '@wellmet/contract/imports';
import { eventDayAt, wallClockAt } from '@wellmet/contract/time';
import type { OpenFile, Spreadsheet } from '../files/open-file.ts';
import { layoutOf, readTable, warnOfChoices } from '../files/table.ts';
import {
  readEntries,
  refuseFile,
  refuseIfOver,
  type Entry,
  type Numbered,
  type Reading,
  type Upload,
} from '../reading.ts';
import { countOf } from '../wording.ts';
import { AGENDA_HEADINGS, guessAgendaColumns } from './columns.ts';
import { isDuring } from './dates.ts';
import { calendarEntries } from './from-calendar.ts';
import { scheduleEntries } from './from-schedule.ts';
import { sheetEntries } from './from-sheet.ts';
import { checkSession, type SessionDraft, type SessionRow } from './session-row.ts';

/** Warns once of all the rows whose start is doubtful, naming the first. */
function warnOfStarts(
  rows: Numbered<SessionRow>[],
  isDoubtful: (start: string) => boolean,
  doubt: string,
): string[] {
  const starts = new Set([...new Set(rows.map(({ start }) => start))].filter(isDoubtful));
  const doubtful = rows.filter(({ start }) => starts.has(start));
  const [first] = doubtful;
  return first
    ? [`The file has ${countOf(doubtful.length, 'session')} ${doubt} See row ${first.row}.`]
    : [];
}

function checkAll(entries: Entry<SessionDraft>[], edition: EditionSummary): Reading<SessionRow> {
  if (entries.length === 0) refuseFile('There are no sessions in that file.');
  refuseIfOver(MAX_SESSIONS, 'session', entries.length);
  const reading = readEntries(entries, checkSession);
  const warnings = warnOfStarts(
    reading.rows,
    (start) => !isDuring(edition, eventDayAt(start, edition.timezone)),
    'outside the event’s dates.',
  );
  return { ...reading, warnings };
}

function refuseIfLacking(columns: Columns): void {
  const lacking = (['title', 'start'] as const).find((field) => typeof columns[field] !== 'number');
  if (!lacking) return;
  refuseFile(
    `No column was found for the ${lacking}. Head the columns Title, Date, Start and End.`,
  );
}

async function readSheet(file: Spreadsheet, upload: Upload): Promise<Reading<SessionRow>> {
  const { edition, sheet } = upload;
  const table = await readTable(file, { headings: AGENDA_HEADINGS, maxRows: MAX_SESSIONS, sheet });
  refuseIfOver(MAX_SESSIONS, 'session', table.lines.length);
  const columns = { ...guessAgendaColumns(table.header), ...upload.columns };
  // A caller who previews with `columns` can correct them, and needs the layout to do so.
  if (!upload.preview || !upload.columns) refuseIfLacking(columns);

  const reading = checkAll(sheetEntries(table, columns, edition), edition);
  const atNight = warnOfStarts(
    reading.rows,
    (start) => wallClockAt(start, edition.timezone).time < '06:00',
    'between midnight and 06:00. For the afternoon, write 14:30 or 2:30 pm.',
  );
  return {
    ...reading,
    layout: layoutOf(table, columns),
    warnings: [...warnOfChoices(table, columns), ...reading.warnings, ...atNight],
  };
}

export async function readSessions(file: OpenFile, upload: Upload): Promise<Reading<SessionRow>> {
  const { edition } = upload;
  switch (file.format) {
    case 'calendar':
      return checkAll(calendarEntries(file.text, edition.timezone), edition);
    case 'json':
      return checkAll(scheduleEntries(file.text, edition.timezone), edition);
    default:
      return readSheet(file, upload);
  }
}
