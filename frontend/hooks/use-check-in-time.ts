import { addDaysToDate, wallClockAt } from '@wellmet/contract/time';
import { formatDate } from '@/locales/dates';
import { useCalendar } from './use-calendar';
import { useOpenEdition } from './use-open-edition';

/** Gives the function that writes "09:12" for today, "Tue 09:12" within a week, or else the date too. */
export function useCheckInTime(): (instant: string) => string {
  const { timezone } = useOpenEdition();
  const { today } = useCalendar(timezone);

  return (instant) => {
    const { date, time } = wallClockAt(instant, timezone);
    if (date === today) return time;
    const isThisWeek = date > addDaysToDate(today, -7);
    return `${formatDate(date, isThisWeek ? 'weekday' : 'withWeekday')} ${time}`;
  };
}
