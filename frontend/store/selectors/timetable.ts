import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  overlaps,
  type Agenda,
  type Room,
  type Session,
  type Track,
} from '@wellmet/contract/agenda';
import { compareNames, foldForSearch, hasEveryWord, searchWords } from '@wellmet/contract/search';
import { eventDayAt, wallClockAt } from '@wellmet/contract/time';

/** A session with all that a row shows, and a filter reads, worked out beforehand. */
export interface Slot {
  session: Session;
  room?: Room;
  track?: Track;
  day: string;
  /** `HH:mm` in the edition's zone. */
  start: string;
  end: string;
  searchText: string;
}

export interface Timetable {
  /** In the order in which they start. */
  slots: Slot[];
  /** The days that have sessions. */
  days: string[];
  tracks: Track[];
}

function compareSlots({ session: first }: Slot, { session: second }: Slot): number {
  if (first.startsAt !== second.startsAt) return first.startsAt < second.startsAt ? -1 : 1;
  return compareNames(first.title, second.title);
}

function daysOf(slots: Slot[]): string[] {
  return [...new Set(slots.map(({ day }) => day))];
}

export function buildTimetable({ sessions, rooms, tracks, timezone }: Agenda): Timetable {
  const roomsById = new Map(rooms.map((room) => [room.id, room]));
  const tracksById = new Map<string | null, Track>(tracks.map((track) => [track.id, track]));
  // Converting to a zone is slow, and sessions share few distinct times.
  const timeAt = weakMapMemoize((instant: string) => wallClockAt(instant, timezone).time);
  const dayAt = weakMapMemoize((instant: string) => eventDayAt(instant, timezone));

  function slotOf(session: Session): Slot {
    const room = roomsById.get(session.roomId);
    const track = tracksById.get(session.trackId);
    const words = [session.title, ...session.speakers, room?.name, track?.name];
    return {
      session,
      room,
      track,
      day: dayAt(session.startsAt),
      start: timeAt(session.startsAt),
      end: timeAt(session.endsAt),
      searchText: foldForSearch(words.join(' ')),
    };
  }

  const slots = sessions.map(slotOf).sort(compareSlots);
  return { slots, days: daysOf(slots), tracks };
}

/** Whatever is left out narrows nothing. */
interface SlotFilter {
  day?: string;
  trackIds?: string[];
  sessionIds?: Set<string>;
  query?: string;
}

export function filterSlots(slots: Slot[], filter: SlotFilter): Slot[] {
  const trackIds = new Set<string | null>(filter.trackIds);
  const words = searchWords(filter.query ?? '');
  return slots.filter(
    ({ session, day, searchText }) =>
      (!filter.day || day === filter.day) &&
      (trackIds.size === 0 || trackIds.has(session.trackId)) &&
      (!filter.sessionIds || filter.sessionIds.has(session.id)) &&
      hasEveryWord(searchText, words),
  );
}

/** The other sessions that run at the same time as this one. */
export function slotsOverlapping(
  slots: Slot[],
  given: Pick<Session, 'id' | 'startsAt' | 'endsAt'>,
): Slot[] {
  return slots.filter(({ session }) => session.id !== given.id && overlaps(session, given));
}

export function countSessions(sessions: Session[], key: 'roomId' | 'trackId', id: string): number {
  return sessions.filter((session) => session[key] === id).length;
}

const PARTS_OF_TODAY = ['earlier', 'now', 'next'] as const;
type PartOfToday = (typeof PARTS_OF_TODAY)[number];

export interface Heading {
  day: string;
  /** Today has a heading for each of its parts. */
  part?: PartOfToday;
}

function partOfToday({ startsAt, endsAt }: Session, now: string): PartOfToday {
  if (endsAt <= now) return 'earlier';
  return startsAt <= now ? 'now' : 'next';
}

function under(heading: Heading, slots: Slot[]): (Heading | Slot)[] {
  return slots.length > 0 ? [heading, ...slots] : [];
}

/** The rows of a list of sessions. `now` is an instant, and `today` the event's day at it. */
export function withHeadings(slots: Slot[], today: string, now: string): (Heading | Slot)[] {
  return daysOf(slots).flatMap((day) => {
    const ofDay = slots.filter((slot) => slot.day === day);
    if (day !== today) return under({ day }, ofDay);
    return PARTS_OF_TODAY.flatMap((part) => {
      const ofPart = ofDay.filter(({ session }) => partOfToday(session, now) === part);
      return under({ day, part }, ofPart);
    });
  });
}
