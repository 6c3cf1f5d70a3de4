import type { SessionAttendance } from '@wellmet/contract/metrics';
import { wallClockAt } from '@wellmet/contract/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { formatDate } from '@/locales/dates';
import { joinFacts } from '@/locales/phrases';
import { spacing } from '@/styles/tokens';
import { Meter } from './meter';

interface Props {
  session: SessionAttendance;
  /** What a session with no capacity is measured against. */
  registered: number;
}

export function AttendanceRow({ session, registered }: Props): ReactNode {
  const { title, startsAt, attended, capacity } = session;
  const { t } = useTranslation();
  const { date, time } = wallClockAt(startsAt, useOpenEdition().timezone);
  const isOverCapacity = capacity !== null && attended > capacity;
  const figure = capacity
    ? t('metrics.sessions.ofCapacity', { attended, capacity })
    : t('metrics.number', { value: attended });

  return (
    <Column gap="xs" accessible style={styles.row}>
      <Text preset="bodyStrong">{title}</Text>
      <Row spread wrap lineGap="none">
        <Text preset="caption" color="muted">
          {joinFacts(formatDate(date, 'weekdayAndDay'), time)}
        </Text>
        <Text preset="captionStrong" color={isOverCapacity ? 'brick' : 'ink'}>
          {joinFacts(isOverCapacity && t('metrics.sessions.overCapacity'), figure)}
        </Text>
      </Row>
      <Meter
        value={attended}
        of={capacity ?? registered}
        color={isOverCapacity ? 'coral' : 'teal'}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
