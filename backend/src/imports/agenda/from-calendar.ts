import { toDate } from 'date-fns-tz';
import ICAL from 'ical.js';
import { refuseFile, Skip, type Entry } from '../reading.ts';
import { excerpt, quoted } from '../wording.ts';
import { minutesAfter, NO_END, NO_START, type SessionDraft } from './session-row.ts';

// Spaces before a folded line's continuation are part of its text.
const TRAILING_SPACES = /(?<! ) +\n(?![ \t])/g;

function parseEvents(text: string): ICAL.Component[] {
  try {
    // The parser gives one calendar as it is, and several as a list.
    const parsed = ICAL.parse(text.trim().replace(TRAILING_SPACES, '\n'));
    const calendars: unknown[][] = parsed[0] === 'vcalendar' ? [parsed] : parsed;
    return calendars.flatMap((data) => new ICAL.Component(data).getAllSubcomponents('vevent'));
  } catch (error) {
    refuseFile(`That calendar is damaged: ${excerpt((error as Error).message)}`);
  }
}

function valueOf(event: ICAL.Component, name: string): unknown {
  try {
    return event.getFirstPropertyValue(name);
  } catch {
    throw new Skip(`Its ${name.toUpperCase()} cannot be read.`);
  }
}

function textOf(event: ICAL.Component, name: string): string | undefined {
  return valueOf(event, name)?.toString();
}

function instantOf(event: ICAL.Component, name: string, editionZone: string): string | undefined {
  const time = valueOf(event, name);
  if (!(time instanceof ICAL.Time)) return undefined;
  if (time.isDate) throw new Skip('It is an all-day event, with no times.');
  if (time.zone !== ICAL.Timezone.localTimezone) return time.toJSDate().toJSON();

  // The time names a zone that the file does not define, or none at all.
  const timeZone = event.getFirstProperty(name)?.getFirstParameter('tzid') ?? editionZone;
  const instant = toDate(time.toString(), { timeZone }).toJSON();
  if (!instant) throw new Skip(`Its time zone, ${quoted(timeZone)}, is not known.`);
  return instant;
}

function endAfterDuration(event: ICAL.Component, start: string): string {
  const duration = valueOf(event, 'duration');
  if (!(duration instanceof ICAL.Duration)) throw new Skip(NO_END);
  return minutesAfter(start, duration.toSeconds() / 60);
}

function draftOf(event: ICAL.Component, zone: string): SessionDraft {
  if (textOf(event, 'status')?.toUpperCase() === 'CANCELLED') throw new Skip('It is cancelled.');
  if (event.hasProperty('rrule') || event.hasProperty('rdate')) {
    throw new Skip('It is a repeating event. Make each time an event of its own.');
  }
  const start = instantOf(event, 'dtstart', zone);
  if (!start) throw new Skip(NO_START);
  return {
    id: textOf(event, 'uid'),
    title: textOf(event, 'summary') ?? '',
    start,
    end: instantOf(event, 'dtend', zone) ?? endAfterDuration(event, start),
    room: textOf(event, 'location'),
    track: textOf(event, 'categories'),
    description: textOf(event, 'description'),
  };
}

export function calendarEntries(text: string, zone: string): Entry<SessionDraft>[] {
  return parseEvents(text).map((event, index) => ({
    row: index + 1,
    title: textOf(event, 'summary') ?? '',
    read: () => draftOf(event, zone),
  }));
}
