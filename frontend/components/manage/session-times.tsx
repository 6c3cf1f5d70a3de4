import { eventDayAt, instantAt, type WallClock } from '@wellmet/contract/time';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '@/components/forms/date-time-field';
import { ErrorText } from '@/components/ui/error-text';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { formatDateRange } from '@/locales/dates';
import { endAfterMove, type SessionControl } from './session-draft';

interface ClockProps {
  edge: 'start' | 'end';
  value: WallClock;
  onChange: (value: WallClock) => void;
}

function ClockFields({ edge, value, onChange }: ClockProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <View style={styles.date}>
        <DateTimeField
          mode="date"
          label={t(`manage.sessions.${edge}Date`)}
          value={value.date}
          onChange={(date) => onChange({ ...value, date })}
        />
      </View>
      <View style={styles.time}>
        <DateTimeField
          mode="time"
          label={t(`manage.sessions.${edge}Time`)}
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
        />
      </View>
    </Row>
  );
}

export function SessionTimes({ control }: { control: SessionControl }): ReactNode {
  const { t } = useTranslation();
  const edition = useOpenEdition();
  const start = useController({ control, name: 'startsAt' }).field;
  const { field: end, fieldState } = useController({ control, name: 'endsAt' });
  const day = eventDayAt(instantAt(start.value, edition.timezone), edition.timezone);
  const isOutside = start.value.date < edition.startDate || day > edition.endDate;

  function moveStart(moved: WallClock): void {
    start.onChange(moved);
    end.onChange(endAfterMove(start.value, end.value, moved));
  }

  return (
    <>
      <ClockFields edge="start" value={start.value} onChange={moveStart} />
      <ClockFields edge="end" value={end.value} onChange={end.onChange} />
      <ErrorText message={fieldState.error?.message} />
      <Text preset="caption" color="muted">
        {t('manage.sessions.zone', { zone: edition.timezone })}
      </Text>
      {isOutside && (
        <Notice
          tone="straw"
          icon="calendar-outline"
          text={t('manage.sessions.outsideDates', { dates: formatDateRange(edition) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 200 },
  time: { flexGrow: 1, flexBasis: 124 },
});
