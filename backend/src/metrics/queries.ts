import type { HourCount, Metrics, SessionAttendance } from '@wellmet/contract/metrics';
import { eventDayAt, wallClockAt } from '@wellmet/contract/time';
import { allRows, onlyRow, type Db } from '../db/query.ts';

type Totals = Pick<Metrics, 'registered' | 'invited' | 'connectionsMade' | 'messagesSent'>;

export function countTotals(db: Db, editionId: string): Promise<Totals> {
  return onlyRow<Totals>(
    db,
    `SELECT count(*) AS registered, count(*) FILTER (WHERE user_id IS NULL) AS invited,
       (
         SELECT count(*) FROM connections WHERE edition_id = $1 AND status = 'accepted'
       ) AS "connectionsMade",
       (SELECT coalesce(sum(last_seq), 0) FROM threads WHERE edition_id = $1) AS "messagesSent"
     FROM memberships WHERE edition_id = $1`,
    [editionId],
  );
}

/**
 * PostgreSQL knows other zone names than the app does, so it only counts by the quarter of an
 * hour. No zone's hour starts in the middle of one.
 */
export async function countCheckInsPerHour(db: Db, editionId: string): Promise<HourCount[]> {
  const quarters = await allRows<{ startsAt: string; count: number; timezone: string }>(
    db,
    `SELECT date_bin('15 minutes', at, 'epoch') AS "startsAt", count(*),
       (SELECT timezone FROM editions WHERE id = $1)
     FROM check_ins WHERE edition_id = $1 AND session_id IS NULL
     GROUP BY "startsAt" ORDER BY "startsAt"`,
    [editionId],
  );

  const hours = new Map<string, HourCount>();
  for (const { startsAt, count, timezone } of quarters) {
    const day = eventDayAt(startsAt, timezone);
    const hour = Number(wallClockAt(startsAt, timezone).time.slice(0, 2));
    const key = `${day} ${hour}`;
    hours.set(key, { day, hour, count: count + (hours.get(key)?.count ?? 0) });
  }
  return [...hours.values()];
}

export function listSessionAttendance(db: Db, editionId: string): Promise<SessionAttendance[]> {
  return allRows<SessionAttendance>(
    db,
    `SELECT id, title, starts_at AS "startsAt", capacity,
       (SELECT count(*) FROM check_ins WHERE session_id = sessions.id) AS attended
     FROM sessions WHERE edition_id = $1 ORDER BY starts_at, title, id`,
    [editionId],
  );
}
