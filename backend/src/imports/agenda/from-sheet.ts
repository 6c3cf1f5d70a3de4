import type { EditionSummary } from '@wellmet/contract/editions';
import type { Columns } from '@wellmet/contract/imports';
import { addDaysToDate, instantAt } from '@wellmet/contract/time';
import { cellsOf, entriesOf, type Cells, type Table } from '../files/table.ts';
import { Skip, type Entry } from '../reading.ts';
import { quoted } from '../wording.ts';
import { readDates, type DateMeanings } from './dates.ts';
import { minutesAfter, NO_END, NO_START, type SessionDraft } from './session-row.ts';
import { HALF_DAY_MINUTES, minuteOfDay, minutesIn, timesIn, type WrittenTime } from './times.ts';

// A separator inside brackets belongs to an affiliation: "Ana Reis (Tejo, Lisbon); Bo Lind".
const STRONG_SEPARATOR = /[;|\n](?![^()]*\))/;
const COMMA = /,(?![^()]*\))/;

function speakersIn(cell: string): string[] {
  return cell.split(STRONG_SEPARATOR.test(cell) ? STRONG_SEPARATOR : COMMA);
}

function requireTimes(cell: string): [WrittenTime, WrittenTime?] {
  const [first, second] = timesIn(cell);
  if (!first) throw new Skip(`${quoted(cell)} is not a time. Write it like 14:30 or 2:30 pm.`);
  return [first, second];
}

function requireEnd(cell: string): WrittenTime {
  const [end, another] = requireTimes(cell);
  if (!another) return end;
  throw new Skip(`${quoted(cell)} could be two times, or one with an offset. Give it seconds too.`);
}

/** A date column can carry a time as well, as a workbook's always does. */
function withoutTime(cell = ''): string {
  return timesIn(cell)[0]?.date || cell;
}

function dateTextsIn({ date, endDate, start = '', end = '' }: Cells): string[] {
  const beforeTimes = [...timesIn(start), ...timesIn(end)].map((time) => time.date);
  return [withoutTime(date), withoutTime(endDate), ...beforeTimes].filter(Boolean);
}

function dateOf(text: string, dates: DateMeanings, edition: EditionSummary): string {
  if (!text && edition.startDate === edition.endDate) return edition.startDate;
  if (!text) throw new Skip('There is no date.');
  const date = dates.get(text);
  if (!date) throw new Skip(`${quoted(text)} is not a date. Write it like ${edition.startDate}.`);
  return date;
}

function instantOf(date: string, time: WrittenTime, zone: string): string {
  const asUtc = minutesAfter(date, minuteOfDay(time));
  return time.offsetMinutes === undefined
    ? instantAt({ date: asUtc.slice(0, 10), time: asUtc.slice(11, 16) }, zone)
    : minutesAfter(asUtc, -time.offsetMinutes);
}

/** "22:00–01:00" runs past midnight. "11:30–1:00" would last over half a day, so it is a slip. */
function passesMidnight(from: WrittenTime, to: WrittenTime): boolean {
  return minuteOfDay(from) - minuteOfDay(to) >= HALF_DAY_MINUTES;
}

function spanOf(
  cells: Cells,
  dates: DateMeanings,
  edition: EditionSummary,
): { start: string; end: string } {
  if (!cells.start) throw new Skip(NO_START);
  const [from, endOfRange] = requireTimes(cells.start);
  const date = dateOf(from.date || withoutTime(cells.date), dates, edition);
  const start = instantOf(date, from, edition.timezone);

  const isSameRange = endOfRange && cells.end === cells.start;
  const to = cells.end && !isSameRange ? requireEnd(cells.end) : endOfRange;
  if (!to && cells.duration) return { start, end: minutesAfter(start, minutesIn(cells.duration)) };
  if (!to) throw new Skip(NO_END);

  const writtenEndDate = to.date || withoutTime(cells.endDate);
  const endDate = writtenEndDate
    ? dateOf(writtenEndDate, dates, edition)
    : addDaysToDate(date, passesMidnight(from, to) ? 1 : 0);
  return { start, end: instantOf(endDate, to, edition.timezone) };
}

export function sheetEntries(
  table: Table,
  columns: Columns,
  edition: EditionSummary,
): Entry<SessionDraft>[] {
  const dateCells = table.lines.flatMap((line) =>
    dateTextsIn(cellsOf(line, columns)).map((text) => ({ row: line.row, text })),
  );
  const dates = readDates(dateCells, edition);

  return entriesOf(table, columns, {
    titleOf: ({ title }) => title,
    read: (cells) => ({
      ...spanOf(cells, dates, edition),
      id: cells.id,
      title: cells.title ?? '',
      room: cells.room,
      track: cells.track,
      description: cells.description,
      speakers: cells.speakers === undefined ? undefined : speakersIn(cells.speakers),
    }),
  });
}
