import { formatInTimeZone, fromZonedTime, getTimezoneOffset } from 'date-fns-tz';

/** What a clock on the wall shows: `YYYY-MM-DD` and `HH:mm`. */
export interface WallClock {
  date: string;
  time: string;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const EVENT_DAY_STARTS = '04:00';

export function isTimeZone(name: string): boolean {
  // Intl also takes bare offsets such as +02:00, whose sign PostgreSQL reads the other way round.
  if (!/^[A-Za-z]/.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** An older Android phone knows these zones only by their earlier names. */
const EARLIER_ZONE_NAMES: Record<string, string> = {
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
  'America/Nuuk': 'America/Godthab',
  'America/Ciudad_Juarez': 'America/Denver',
};

export function wallClockAt(instant: string | number, zone: string): WallClock {
  // formatInTimeZone is an hour off when its result falls in the phone's own daylight-saving
  // gap. The offset that it reports is right, so only that is taken from it.
  const moment = new Date(instant);
  const offsetMs = getTimezoneOffset(
    formatInTimeZone(moment, EARLIER_ZONE_NAMES[zone] ?? zone, 'xxx'),
  );
  const shifted = new Date(moment.getTime() + offsetMs).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export function instantAt({ date, time }: WallClock, zone: string): string {
  return fromZonedTime(`${date}T${time}`, EARLIER_ZONE_NAMES[zone] ?? zone).toISOString();
}

/** Counts in UTC, so that the phone's zone cannot move a calendar date. */
export function addDaysToDate(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** An event's day runs from 04:00 to 04:00, so a talk at 00:30 belongs to the evening before. */
export function eventDayAt(instant: string | number, zone: string): string {
  const { date, time } = wallClockAt(instant, zone);
  return time < EVENT_DAY_STARTS ? addDaysToDate(date, -1) : date;
}
