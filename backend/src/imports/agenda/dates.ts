import type { EditionSummary } from '@wellmet/contract/editions';
import { date as calendarDate } from '@wellmet/contract/fields';
import { addDaysToDate } from '@wellmet/contract/time';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { refuseFile } from '../reading.ts';
import { oneLine, quoted } from '../wording.ts';

type EventDates = Pick<EditionSummary, 'startDate' | 'endDate'>;

/** What each date in a file means, as `YYYY-MM-DD`. Text that is no date is left out. */
export type DateMeanings = Map<string, string>;

// These read a date whose separators have become spaces.
const PLAIN_PATTERNS = [
  'yyyy M d',
  'yyyyMMdd',
  'yyyy MMMM d',
  'd MMMM yyyy',
  'd MMMM yy',
  'd MMMM',
  'MMMM d yyyy',
  'MMMM d yy',
  'MMMM d',
];
const DAY_FIRST = [...PLAIN_PATTERNS, 'd M yyyy', 'd M yy', 'd M'];
const MONTH_FIRST = [...PLAIN_PATTERNS, 'M d yyyy', 'M d yy', 'M d'];

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WEEKDAY = new RegExp(`\\b(${WEEKDAYS.join('|')})[a-z]*`, 'i');
const FILLER = /(?<=\d)(st|nd|rd|th)\b|\b(of|at)\b|[-/.,()]/gi;
const EXCEL_DAY_ZERO = '1899-12-30';

export function isDuring({ startDate, endDate }: EventDates, date: string): boolean {
  return startDate <= date && date <= endDate;
}

/** "Tuesday" names a date if the event has exactly one. */
function dateOfWeekday(weekday: string, event: EventDates): string | undefined {
  const daysIn = WEEKDAYS.indexOf(weekday.toLowerCase()) - new Date(event.startDate).getUTCDay();
  const date = addDaysToDate(event.startDate, (daysIn + 7) % 7);
  return isDuring(event, date) && !isDuring(event, addDaysToDate(date, 7)) ? date : undefined;
}

function parseDate(text: string, patterns: string[], event: EventDates): string | undefined {
  const bare = oneLine(
    text
      .normalize('NFKC')
      .replace(WEEKDAY, '')
      .replace(FILLER, ' ')
      .replace(/\bsept\b/i, 'Sep'),
  );
  const weekday = WEEKDAY.exec(text)?.[1];
  if (weekday && !bare) return dateOfWeekday(weekday, event);
  if (/^day \d\d?$/i.test(bare)) return addDaysToDate(event.startDate, Number(bare.slice(4)) - 1);
  if (/^[4-6]\d{4}$/.test(bare)) return addDaysToDate(EXCEL_DAY_ZERO, Number(bare));

  // A date with no year takes the event's, which can be either of two around New Year.
  const readings = patterns
    .flatMap((pattern) =>
      [event.startDate, event.endDate].map((near) => parse(bare, pattern, `${near}T12:00`)),
    )
    .filter(isValid)
    .map((date) => lightFormat(date, 'yyyy-MM-dd'))
    .filter((date) => calendarDate.safeParse(date).success);
  return readings.find((date) => isDuring(event, date)) ?? readings[0];
}

function readAll(texts: string[], patterns: string[], event: EventDates): DateMeanings {
  const meanings: DateMeanings = new Map();
  for (const text of texts) {
    const date = parseDate(text, patterns, event);
    if (date) meanings.set(text, date);
  }
  return meanings;
}

/**
 * Reads a file's dates, all in one order of day and month: the one that puts more of them inside
 * the event, or else the one in which more of them exist. If neither does, it refuses to guess.
 */
export function readDates(cells: { row: number; text: string }[], event: EventDates): DateMeanings {
  const texts = [...new Set(cells.map(({ text }) => text))];
  const dayFirst = readAll(texts, DAY_FIRST, event);
  const monthFirst = readAll(texts, MONTH_FIRST, event);

  const countInside = (meanings: DateMeanings): number =>
    [...meanings.values()].filter((date) => isDuring(event, date)).length;
  const lead = countInside(dayFirst) - countInside(monthFirst) || dayFirst.size - monthFirst.size;
  if (lead !== 0) return lead > 0 ? dayFirst : monthFirst;

  const unclear = cells.find(({ text }) => dayFirst.get(text) !== monthFirst.get(text));
  if (unclear) {
    refuseFile(
      `In row ${unclear.row}, ${quoted(unclear.text)} could have the day or the month first, and the event’s dates do not settle it. Check them, or write the dates like ${event.startDate}.`,
    );
  }
  return dayFirst;
}
