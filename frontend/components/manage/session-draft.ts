import { sessionFields, type SessionFields } from '@wellmet/contract/agenda';
import { instantAt, wallClockAt, type WallClock } from '@wellmet/contract/time';
import type { Control, Resolver } from 'react-hook-form';

/** A session as its form holds it: times on the edition's clocks, and the rest as typed. */
export interface SessionDraft {
  title: string;
  description: string;
  startsAt: WallClock;
  endsAt: WallClock;
  roomId: string;
  trackId: string;
  speakers: string;
  capacity: string;
  restricted: boolean;
}

export type SessionControl = Control<SessionDraft, unknown, SessionFields>;

export function blankSession(date: string, zone: string): SessionFields {
  return {
    title: '',
    description: '',
    startsAt: instantAt({ date, time: '09:00' }, zone),
    endsAt: instantAt({ date, time: '10:00' }, zone),
    roomId: '',
    trackId: null,
    speakers: [],
    capacity: null,
    restricted: false,
  };
}

export function draftOf(session: SessionFields, zone: string): SessionDraft {
  return {
    ...session,
    startsAt: wallClockAt(session.startsAt, zone),
    endsAt: wallClockAt(session.endsAt, zone),
    trackId: session.trackId ?? '',
    speakers: session.speakers.join('\n'),
    capacity: String(session.capacity ?? ''),
  };
}

// An hour comes twice when the clocks go back, so a time that was left alone keeps its instant.
function instantOf(clock: WallClock, instantBefore: string, zone: string): string {
  const { date, time } = wallClockAt(instantBefore, zone);
  return clock.date === date && clock.time === time ? instantBefore : instantAt(clock, zone);
}

export function spanOf(
  { startsAt, endsAt }: Pick<SessionDraft, 'startsAt' | 'endsAt'>,
  before: SessionFields,
  zone: string,
): Pick<SessionFields, 'startsAt' | 'endsAt'> {
  return {
    startsAt: instantOf(startsAt, before.startsAt, zone),
    endsAt: instantOf(endsAt, before.endsAt, zone),
  };
}

/** Holds a draft to the server's own rules, and puts each complaint beside its field. */
export function sessionResolver(
  before: SessionFields,
  zone: string,
): Resolver<SessionDraft, unknown, SessionFields> {
  return (draft) => {
    const result = sessionFields.safeParse({
      ...draft,
      ...spanOf(draft, before, zone),
      trackId: draft.trackId || null,
      speakers: draft.speakers.split('\n').filter((line) => line.trim()),
      capacity: draft.capacity.trim() ? Number(draft.capacity) : null,
    });
    if (result.success) return { values: result.data, errors: {} };

    const errors = result.error.issues.map(({ path: [field], code, message }) => [
      field,
      { type: code, message },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) };
  };
}

/** Where the end goes when the start moves, for the session to keep its length. */
export function endAfterMove(start: WallClock, end: WallClock, newStart: WallClock): WallClock {
  const msOf = (clock: WallClock): number => Date.parse(instantAt(clock, 'UTC'));
  const lengthMs = msOf(end) - msOf(start);
  return lengthMs > 0 ? wallClockAt(msOf(newStart) + lengthMs, 'UTC') : end;
}
