import type { Thread } from '@wellmet/contract/channels';
import { addDaysToDate, wallClockAt } from '@wellmet/contract/time';
import { t } from 'i18next';
import type { Calendar } from '@/hooks/use-calendar';
import { formatDate } from '@/locales/dates';

export function nameOf(person: { name: string } | null): string {
  return person ? person.name : t('chat.deletedUser');
}

export function titleOf(thread: Thread): string {
  return nameOf(thread.type === 'channel' ? thread : thread.person);
}

/** "Today", "Yesterday" or "Tue 9 Mar", with the year if it is not this one. */
export function dayOf(date: string, { today }: Calendar): string {
  if (date === today) return t('chat.today');
  if (date === addDaysToDate(today, -1)) return t('chat.yesterday');
  return formatDate(date, date.startsWith(today.slice(0, 4)) ? 'withWeekday' : 'withYear');
}

/** The time for something from today, and otherwise the day. */
export function timeOrDayOf(instant: string, calendar: Calendar): string {
  const { date, time } = wallClockAt(instant, calendar.zone);
  return date === calendar.today ? time : dayOf(date, calendar);
}
