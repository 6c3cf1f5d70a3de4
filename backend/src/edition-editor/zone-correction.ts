import { editionFields } from '@wellmet/contract/editions';
import { instant } from '@wellmet/contract/fields';
import { instantAt, wallClockAt } from '@wellmet/contract/time';
import type { Request } from 'express';
import { z } from 'zod';
import { readZoneAndMap } from '../agenda/queries.ts';
import { listSessions } from '../agenda/session-queries.ts';
import type { Db } from '../db/query.ts';
import { setSessionTimes } from './queries.ts';

const zoneQuery = z.object({ enteredInZone: editionFields.shape.timezone.optional() });
const enteredTimes = z.looseObject({ startsAt: instant, endsAt: instant }).partial();

function sameClockTime(time: string, oldZone: string, newZone: string): string {
  return instantAt(wallClockAt(time, oldZone), newZone);
}

/** A session that waited on a phone while the zone was corrected keeps its clock times too. */
export async function bodyInCurrentZone(
  db: Db,
  editionId: string,
  request: Request,
): Promise<unknown> {
  const { enteredInZone } = zoneQuery.parse(request.query);
  const { timezone } = await readZoneAndMap(db, editionId);
  if (!enteredInZone || enteredInZone === timezone) return request.body;

  const body = enteredTimes.parse(request.body);
  body.startsAt &&= sameClockTime(body.startsAt, enteredInZone, timezone);
  body.endsAt &&= sameClockTime(body.endsAt, enteredInZone, timezone);
  return body;
}

/** Moves every session so that the new zone's clocks show what the old zone's did. */
export async function keepClockTimes(
  db: Db,
  editionId: string,
  oldZone: string,
  newZone: string,
): Promise<void> {
  // Converting is slow, and sessions share few distinct times.
  const converted = new Map<string, string>();
  function convert(time: string): string {
    const moved = converted.get(time) ?? sameClockTime(time, oldZone, newZone);
    converted.set(time, moved);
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
