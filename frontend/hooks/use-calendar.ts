import { wallClockAt } from '@wellmet/contract/time';
import { useMemo } from 'react';
import { useNow } from './use-now';

/** The zone that times are shown in, and the date that it is there now. */
export interface Calendar {
  zone: string;
  today: string;
}

export function useCalendar(zone: string): Calendar {
  const today = wallClockAt(useNow(), zone).date;
  return useMemo(() => ({ zone, today }), [zone, today]);
}
