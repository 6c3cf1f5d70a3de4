import type { Edition } from '@wellmet/contract/editions';
import { eventDayAt, wallClockAt } from '@wellmet/contract/time';

const PERIODS = ['now', 'upcoming', 'past'] as const;
type Period = (typeof PERIODS)[number];

interface EditionRow {
  edition: Edition;
  period: Period;
  startsPeriod: boolean;
}

function periodOf({ startDate, endDate, timezone }: Edition, now: number): Period {
  if (wallClockAt(now, timezone).date < startDate) return 'upcoming';
  return eventDayAt(now, timezone) > endDate ? 'past' : 'now';
}

/** What is on now, then what is coming, then what is over: each with the nearest first. */
export function arrangeEditions(editions: Edition[], now: number): EditionRow[] {
  const distance = ({ startDate }: Edition): number => Math.abs(Date.parse(startDate) - now);
  return PERIODS.flatMap((period) =>
    editions
      .filter((edition) => periodOf(edition, now) === period)
      .sort((first, second) => distance(first) - distance(second))
      .map((edition, index) => ({ edition, period, startsPeriod: index === 0 })),
  );
}

export function isSoleOrganizer({ role, organizers }: Edition): boolean {
  return role === 'organizer' && organizers.length === 1;
}
