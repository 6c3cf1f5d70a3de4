import { wallClockAt } from '@wellmet/contract/time';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { formatRelativeDay } from '@/locales/dates';
import { joinFacts } from '@/locales/phrases';

export function PostedAt({ instant, zone }: { instant: string; zone: string }): ReactNode {
  const today = wallClockAt(useNow(), zone).date;
  const { date, time } = wallClockAt(instant, zone);

  return (
    <Text preset="captionStrong" color="muted">
      {joinFacts(formatRelativeDay(date, today), time)}
    </Text>
  );
}
