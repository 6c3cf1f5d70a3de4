import type { HourCount } from '@wellmet/contract/metrics';

const HOURS_IN_A_DAY = 24;
const FEWEST_SHOWN = 6;

export interface Hour {
  /** "09" */
  label: string;
  count: number;
}

/** One day's hours from its first check-in to its last, with the empty ones between filled in. */
export function hoursToShow(counts: HourCount[]): Hour[] {
  const first = counts[0]?.hour ?? 0;
  const last = counts.at(-1)?.hour ?? 0;
  // An event's day runs past midnight, so its last hour can be a lower number than its first.
  const span = ((last - first + HOURS_IN_A_DAY) % HOURS_IN_A_DAY) + 1;

  return Array.from({ length: Math.max(span, FEWEST_SHOWN) }, (_, index) => {
    const hour = (first + index) % HOURS_IN_A_DAY;
    const count = counts.find((each) => each.hour === hour)?.count ?? 0;
    return { label: String(hour).padStart(2, '0'), count };
  });
}
