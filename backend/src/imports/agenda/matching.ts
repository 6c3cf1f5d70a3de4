import { foldForSearch } from '@wellmet/contract/search';
import { eventDayAt } from '@wellmet/contract/time';
import type { SessionRow } from './session-row.ts';

export const DEFAULT_ROOM = 'Main room';

/** Sessions with the same key match. One with an empty key matches none. */
type KeyOf = (session: SessionRow) => string;

const title: KeyOf = (session) => foldForSearch(session.title);
const start: KeyOf = (session) => session.start;
const room: KeyOf = (session) => (session.room || DEFAULT_ROOM).toLowerCase();
const speakers: KeyOf = (session) => session.speakers?.join() ?? '';
const rest: KeyOf = ({ end, track = '', description = '' }) =>
  end + track.toLowerCase() + description;

function same(...parts: KeyOf[]): KeyOf {
  return (session) => parts.map((part) => part(session)).join('\0');
}

function repeatedIds(sessions: SessionRow[]): string[] {
  const ids = sessions.map(({ id }) => id).sort();
  return ids.filter((id, index) => id === ids[index - 1]);
}

/**
 * The ways to match, surest first: a unique id, then all of title, start and room, then any two.
 * The other parts only settle ties, such as each day's lunch or the posters that share a slot.
 */
function rulesFor(rows: SessionRow[], existing: SessionRow[], zone: string): KeyOf[] {
  const repeated = new Set([...repeatedIds(rows), ...repeatedIds(existing)]);
  const day: KeyOf = (session) => eventDayAt(session.start, zone);
  return [
    ({ id }) => (repeated.has(id) ? '' : id),
    same(title, start, room, speakers, rest),
    same(title, start, room),
    same(title, start),
    same(title, room, day),
    same(title, room),
    same(start, room, speakers),
    same(start, room),
  ];
}

function inOrderOfStart<Session extends SessionRow>(sessions: Session[]): Session[] {
  return sessions.toSorted((first, second) => Date.parse(first.start) - Date.parse(second.start));
}

/** Finds the existing session that each row stands for. A session matches one row at most. */
export function matchSessions<Existing extends SessionRow>(
  rows: SessionRow[],
  existing: Existing[],
  zone: string,
): Map<SessionRow, Existing> {
  const matches = new Map<SessionRow, Existing>();
  const openRows = new Set(inOrderOfStart(rows));
  // Latest first, so that `pop` below gives the earliest.
  const openSessions = new Set(inOrderOfStart(existing).reverse());

  for (const keyOf of rulesFor(rows, existing, zone)) {
    if (openRows.size === 0 || openSessions.size === 0) break;
    const candidates = new Map<string, Existing[]>();
    for (const session of openSessions) {
      const key = keyOf(session);
      const group = candidates.get(key) ?? [];
      group.push(session);
      if (key) candidates.set(key, group);
    }
    for (const row of openRows) {
      const session = candidates.get(keyOf(row))?.pop();
      if (!session) continue;
      matches.set(row, session);
      openRows.delete(row);
      openSessions.delete(session);
    }
  }
  return matches;
}
