import { wallClockAt } from '@wellmet/contract/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { formatDate } from '@/locales/dates';
import { joinFacts } from '@/locales/phrases';

export function PostedAt({ instant, zone }: { instant: string; zone: string }): ReactNode {
  const { t } = useTranslation();
  const today = wallClockAt(useNow(), zone).date;
  const { date, time } = wallClockAt(instant, zone);
  const day = date === today ? t('announcements.today') : formatDate(date, 'withWeekday');

  return (
    <Text preset="captionStrong" color="muted">
      {joinFacts(day, time)}
    </Text>
  );
}
