import type { Thread } from '@wellmet/contract/channels';
import { wallClockAt } from '@wellmet/contract/time';
import { t } from 'i18next';
import type { Calendar } from '@/hooks/use-calendar';
import { formatRelativeDay } from '@/locales/dates';

export function nameOf(person: { name: string } | null): string {
  return person ? person.name : t('chat.deletedUser');
}

export function titleOf(thread: Thread): string {
  return nameOf(thread.type === 'channel' ? thread : thread.person);
}

/** The time for something from today, and otherwise the day. */
export function timeOrDayOf(instant: string, calendar: Calendar): string {
  const { date, time } = wallClockAt(instant, calendar.zone);
  return date === calendar.today ? time : formatRelativeDay(date, calendar.today);
}

export function whyReadOnly(thread: Thread): 'archived' | 'deleted' | 'ended' | undefined {
  if (thread.type === 'channel') return thread.archived ? 'archived' : undefined;
  if (!thread.person) return 'deleted';
  return thread.connectedAt ? undefined : 'ended';
}
