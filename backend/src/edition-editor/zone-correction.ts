import { instantAt, wallClockAt } from '@wellmet/contract/time';
import { listSessions } from '../agenda/session-queries.ts';
import type { Db } from '../db/query.ts';
import { setSessionTimes } from './queries.ts';

/** Moves every session so that the new zone's clocks show what the old zone's did. */
export async function keepClockTimes(
  db: Db,
  editionId: string,
  oldZone: string,
  newZone: string,
): Promise<void> {
  // Converting is slow, and sessions share few distinct times.
  const converted = new Map<string, string>();
  function convert(instant: string): string {
    const moved = converted.get(instant) ?? instantAt(wallClockAt(instant, oldZone), newZone);
    converted.set(instant, moved);
    return moved;
  }

  const times = (await listSessions(db, editionId)).map(({ id, ...before }) => {
    const [startsAt, endsAt] = [convert(before.startsAt), convert(before.endsAt)];
    if (startsAt < endsAt) return { id, startsAt, endsAt };

    // A change of the clocks has swallowed the session, so it keeps its length instead.
    const lengthMs = Date.parse(before.endsAt) - Date.parse(before.startsAt);
    return { id, startsAt, endsAt: new Date(Date.parse(startsAt) + lengthMs).toISOString() };
  });
  await setSessionTimes(db, times);
}
