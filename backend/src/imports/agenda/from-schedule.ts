import { toDate } from 'date-fns-tz';
import { z } from 'zod';
import { refuseFile, Skip, type Entry } from '../reading.ts';
import { quoted } from '../wording.ts';
import { minutesAfter, NO_END, NO_START, type SessionDraft } from './session-row.ts';

const words = z
  .union([z.string(), z.number()], 'It is not text.')
  .nullish()
  .transform((value) => String(value ?? '').trim());

const scheduleEvent = z.object({
  guid: words,
  id: words,
  title: words,
  subtitle: words,
  date: words,
  duration: words,
  room: words,
  track: words,
  abstract: words,
  description: words,
  persons: z.array(z.object({ public_name: words, name: words })).nullish(),
});

// Events are checked one by one, so that a bad one is skipped and the others are imported.
const day = z.object({ rooms: z.record(z.string(), z.array(z.looseObject({}))) });
const scheduleFile = z.object({
  schedule: z.object({ conference: z.object({ days: z.array(day) }) }),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    refuseFile(`That file is not valid JSON. ${(error as SyntaxError).message}.`);
  }
}

function startOf(date: string, zone: string): string {
  if (!date) throw new Skip(NO_START);
  const start = date.includes(':') && toDate(date, { timeZone: zone });
  if (!start || Number.isNaN(start.getTime())) {
    throw new Skip(`${quoted(date)} is not a date with a time.`);
  }
  return start.toISOString();
}

/** Hours and minutes, with days before them for a session that lasts that long. */
function minutesIn(duration: string): number {
  if (!duration) throw new Skip(NO_END);
  if (!/^(\d+:)?\d+:\d\d$/.test(duration)) throw new Skip(`${quoted(duration)} is not a duration.`);
  const [minutes = 0, hours = 0, days = 0] = duration.split(':').map(Number).reverse();
  return (days * 24 + hours) * 60 + minutes;
}

function draftOf(event: z.infer<typeof scheduleEvent>, room: string, zone: string): SessionDraft {
  const start = startOf(event.date, zone);
  const paragraphs = new Set([event.subtitle, event.abstract, event.description].filter(Boolean));
  return {
    id: event.guid || event.id,
    title: event.title,
    start,
    end: minutesAfter(start, minutesIn(event.duration)),
    room: event.room || room,
    track: event.track,
    description: [...paragraphs].join('\n\n'),
    speakers: event.persons?.map((person) => person.public_name || person.name),
  };
}

/** Reads the schedule.json of frab and pretalx. */
export function scheduleEntries(text: string, zone: string): Entry<SessionDraft>[] {
  const file = scheduleFile.safeParse(parseJson(text));
  if (!file.success) refuseFile('That JSON file is not a schedule.json from frab or pretalx.');

  return file.data.schedule.conference.days
    .flatMap(({ rooms }) => Object.entries(rooms))
    .flatMap(([room, events]) => events.map((event) => ({ room, event })))
    .map(({ room, event }, index) => ({
      row: index + 1,
      title: words.safeParse(event.title).data ?? '',
      read: () => draftOf(scheduleEvent.parse(event), room, zone),
    }));
}
