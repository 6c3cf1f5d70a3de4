import type { HourCount } from '@wellmet/contract/metrics';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { SectionLabel, Text } from '@/components/ui/text';
import { formatDate } from '@/locales/dates';
import { joinFacts } from '@/locales/phrases';
import { spacing } from '@/styles/tokens';
import { HourChart } from './hour-chart';
import { hoursToShow, type Hour } from './hours';

function HourList({ hours }: { hours: Hour[] }): ReactNode {
  const { t } = useTranslation();
  return hours.map(({ label, count }) => (
    <Row key={label} spread accessible>
      <Text color="muted">{t('metrics.perHour.span', { hour: label })}</Text>
      <Text preset="bodyStrong">{t('metrics.number', { value: count })}</Text>
    </Row>
  ));
}

export function PerHourCard({ counts }: { counts: HourCount[] }): ReactNode {
  const { t } = useTranslation();
  const [chosenDay, setChosenDay] = useState<string>();
  const [isList, setIsList] = useState(false);
  const days = [...new Set(counts.map(({ day }) => day))];
  const shownDay = days.find((day) => day === chosenDay) ?? days.at(-1);

  if (!shownDay) {
    return (
      <Card>
        <SectionLabel>{t('metrics.perHour.title')}</SectionLabel>
        <Text color="muted">{t('metrics.perHour.empty')}</Text>
      </Card>
    );
  }

  const hours = hoursToShow(counts.filter(({ day }) => day === shownDay));
  return (
    <Card>
      <SectionLabel>
        {joinFacts(t('metrics.perHour.title'), formatDate(shownDay, 'weekdayAndDay'))}
      </SectionLabel>
      {days.length > 1 && (
        <Row wrap lineGap="none">
          {days.map((day) => (
            <Chip
              key={day}
              title={formatDate(day, 'weekdayAndDay')}
              aria-label={formatDate(day, 'spoken')}
              selected={day === shownDay}
              onPress={() => setChosenDay(day)}
            />
          ))}
        </Row>
      )}
      {isList ? <HourList hours={hours} /> : <HourChart hours={hours} />}
      <LinkButton
        title={t(isList ? 'metrics.perHour.asChart' : 'metrics.perHour.asList')}
        onPress={() => setIsList(!isList)}
        style={styles.link}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.sm },
});
