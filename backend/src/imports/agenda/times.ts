import { Skip } from '../reading.ts';
import { oneLine, quoted } from '../wording.ts';

/** A time as a cell gives it. */
export interface WrittenTime {
  /** The text before the time, which is a date if it is anything. */
  date: string;
  hour: number;
  minute: number;
  half?: 'a' | 'p';
  offsetMinutes?: number;
}

const HOURS_AND_MINUTES = String.raw`(?<hour>\d{1,2})(?:[:.h]?(?<minute>\d\d)(?::\d\d(?:[.,]\d+)?)?)?`;
const SUFFIX = String.raw`(?: ?(?:(?<half>[ap])\.? ?m?\.?|h|uhr))?`;
const OFFSET = String.raw`(?: ?(?<utc>z|utc|gmt))?(?: ?(?<sign>[+-])(?<hours>\d\d?):?(?<minutes>\d\d)?)?`;
const TIME = new RegExp(
  `^(?:(?<date>.+?)(?: |(?<=\\d)T))??${HOURS_AND_MINUTES}${SUFFIX}${OFFSET}$`,
  'i',
);

const RANGE_SEPARATOR = / ?[-‐‑–—−] ?| (?:to|until|bis) /gi;
// In "2027-03-09T09:00-05:00" the dash begins an offset, and in "09:00-10:00" an end.
const ENDS_IN_OFFSET = /(\dT\d\d:\d\d|:\d\d:\d\d(\.\d+)?|utc|gmt) ?-\d\d?(:?\d\d)?$/i;
// A cell that has lost its format shows Excel's day number and a fraction of a day. 0.30 is 00:30.
const EXCEL_NUMBER = /^(?!0\.[0-5]\d$)(?:0|(\d{5}))[.,](\d+)$/;
const LONGEST_TIME = 120;
export const HALF_DAY_MINUTES = 12 * 60;

function offsetOf({ utc, sign, hours, minutes = '0' }: Record<string, string>): number | undefined {
  if (sign) return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return utc ? 0 : undefined;
}

function parseExcelNumber(text: string): WrittenTime | undefined {
  const [, date = '', fraction] = EXCEL_NUMBER.exec(text) ?? [];
  if (!fraction) return undefined;
  const minutes = Math.round(Number(`0.${fraction}`) * 24 * 60);
  return { date, hour: Math.floor(minutes / 60), minute: minutes % 60 };
}

function parseTime(text: string): WrittenTime | undefined {
  const parts = TIME.exec(text)?.groups;
  if (!parts || (parts.sign === '-' && !ENDS_IN_OFFSET.test(text))) return undefined;
  const { date = '' } = parts;
  // After a date, bare digits are its day or its year: "March 9", "9 March 2027".
  if (date && /^ \d+$/.test(text.slice(date.length))) return undefined;

  const hour = Number(parts.hour);
  const minute = Number(parts.minute ?? 0);
  if (minute > 59 || hour * 60 + minute > 24 * 60) return undefined;
  const half = parts.half?.toLowerCase() as WrittenTime['half'];
  return { date, hour, minute, half, offsetMinutes: offsetOf(parts) };
}

export function minuteOfDay({ hour, minute, half }: WrittenTime): number {
  const hourOfDay = half && hour <= 12 ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return hourOfDay * 60 + minute;
}

/** What is written once, after the end, holds for the start too: "1–2 pm", "9:00–10:00 UTC". */
function completeStart(start: WrittenTime, end: WrittenTime): WrittenTime {
  const offsetMinutes = start.offsetMinutes ?? end.offsetMinutes;
  const inSameHalf = { ...start, offsetMinutes, half: start.half ?? end.half };
  if (
    start.half ||
    !end.half ||
    minuteOfDay(inSameHalf) % HALF_DAY_MINUTES <= minuteOfDay(end) % HALF_DAY_MINUTES
  ) {
    return inSameHalf;
  }
  return { ...inSameHalf, half: end.half === 'p' ? 'a' : 'p' };
}

/** The time in a cell, or the two of a range such as "09:30–10:15". Empty if it holds neither. */
export function timesIn(cell: string): WrittenTime[] {
  if (cell.length > LONGEST_TIME) return [];
  const text = oneLine(cell.normalize('NFKC'))
    .replace(/(12 )?\bnoon/i, '12 pm')
    .replace(/midnight/i, '24:00');

  if (!ENDS_IN_OFFSET.test(text)) {
    for (const { index, 0: separator } of text.matchAll(RANGE_SEPARATOR)) {
      const start = parseTime(text.slice(0, index));
      const end = parseTime(text.slice(index + separator.length));
      // Where only the end has a date, the dash is inside one: "09-03-2027 10:00".
      if (start && end && (start.date || !end.date)) return [completeStart(start, end), end];
    }
  }
  const time = parseExcelNumber(text) ?? parseTime(text);
  return time ? [time] : [];
}

const CLOCK_DURATION = /^(\d{1,2}):(\d\d)(?::00)?$/;
const WORDED_DURATION =
  /^(?:pt)?(?:(\d{1,2}(?:\.\d+)?) ?h(?:ours?|rs?)?)? ?(?:(\d{1,4})(?:\.0+)? ?(?:m|mins?|minutes?)?)?\.?$/i;

export function minutesIn(cell: string): number {
  const duration = cell.normalize('NFKC');
  if (/^[1-4]([.,]\d+)?$/.test(duration)) {
    throw new Skip(`The duration ${quoted(duration)} could be hours or minutes. Add “h” or “min”.`);
  }
  const parts = CLOCK_DURATION.exec(duration) ?? WORDED_DURATION.exec(duration.replace(',', '.'));
  if (!parts) throw new Skip(`${quoted(duration)} is not a duration. Write it like 45 min.`);
  const [, hours = 0, minutes = 0] = parts;
  return Math.round(Number(hours) * 60 + Number(minutes));
}
