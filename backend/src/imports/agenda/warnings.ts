import { overlaps } from '@wellmet/contract/agenda';
import { countOf, quotedList } from '../wording.ts';
import type { Step } from './changes.ts';
import type { StoredSession } from './queries.ts';

// Pairs grow with the square of the sessions in one slot, so counting has to stop somewhere.
const MOST_OVERLAPS_COUNTED = 1000;

function countOverlaps(sessions: StoredSession[]): number {
  const spans = sessions
    .map(({ room, start, end }) => ({ room: room.toLowerCase(), startsAt: start, endsAt: end }))
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
  const runningIn = new Map<string, typeof spans>();
  let count = 0;
  for (const span of spans) {
    const running = runningIn.get(span.room)?.filter((earlier) => overlaps(earlier, span)) ?? [];
    runningIn.set(span.room, [...running, span]);
    count += running.length;
    if (count > MOST_OVERLAPS_COUNTED) break;
  }
  return count;
}

export function warnOfOverlaps(sessions: StoredSession[]): string[] {
  const count = countOverlaps(sessions);
  if (count === 0) return [];
  const amount =
    count > MOST_OVERLAPS_COUNTED
      ? `over ${countOf(MOST_OVERLAPS_COUNTED, 'overlap')}`
      : countOf(count, 'overlap');
  return [
    `The agenda has ${amount} between sessions in the same room. No session is left out for that.`,
  ];
}

export function warnOfLeftOut(sessions: StoredSession[]): string[] {
  if (sessions.length === 0) return [];
  const titles = quotedList(sessions.map(({ title }) => title));
  return [
    `The agenda keeps ${countOf(sessions.length, 'session')} that this file lacks: ${titles}.`,
  ];
}

/** Ids that only number the rows shift when one is inserted, and then match the wrong sessions. */
export function warnOfReplaced(steps: Step[]): string[] {
  const replaced = steps.filter(
    ({ before, after }) => before && before.title !== after.title && before.start !== after.start,
  );
  if (replaced.length === 0) return [];
  return [
    `By its ids, the file gives ${countOf(replaced.length, 'session')} both another title and another time. Check that each id still means the same session.`,
  ];
}
