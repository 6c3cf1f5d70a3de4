import { addDaysToDate } from '@wellmet/contract/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

const PATTERNS = {
  day: 'd',
  month: 'MMM',
  weekday: 'EEE',
  weekdayAndDay: 'EEE d',
  dayAndMonth: 'd MMM',
  withYear: 'd MMM yyyy',
  withWeekday: 'EEE d MMM',
  full: 'EEE d MMM yyyy',
  spoken: 'EEEE d MMMM',
};

interface DateRange {
  startDate: string;
  endDate: string;
}

/** Takes a calendar date, `YYYY-MM-DD`. An instant goes through `wallClockAt` first. */
export function formatDate(date: string, pattern: keyof typeof PATTERNS): string {
  return format(parseISO(date), PATTERNS[pattern]);
}

/** "9–11 Mar" */
export function formatShortDateRange({ startDate, endDate }: DateRange): string {
  const end = formatDate(endDate, 'dayAndMonth');
  if (startDate === endDate) return end;
  const isOneMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return isOneMonth
    ? `${formatDate(startDate, 'day')}–${end}`
    : `${formatDate(startDate, 'dayAndMonth')} – ${end}`;
}

/** "9–11 Mar 2027" */
export function formatDateRange(range: DateRange): string {
  const year = range.endDate.slice(0, 4);
  return range.startDate.startsWith(year)
    ? `${formatShortDateRange(range)} ${year}`
    : `${formatDate(range.startDate, 'withYear')} – ${formatDate(range.endDate, 'withYear')}`;
}

/** "Today", "Yesterday" or "Tue 9 Mar", with the year if it is not this one. */
export function formatRelativeDay(date: string, today: string): string {
  if (date === today) return t('common.today');
  if (date === addDaysToDate(today, -1)) return t('common.yesterday');
  return formatDate(date, date.startsWith(today.slice(0, 4)) ? 'withWeekday' : 'withYear');
}
