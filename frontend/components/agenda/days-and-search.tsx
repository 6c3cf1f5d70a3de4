import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/layout';
import type { AgendaFilter } from '@/hooks/use-agenda-filter';
import { useAndroidBack } from '@/hooks/use-android-back';
import { formatDate } from '@/locales/dates';
import { spacing } from '@/styles/tokens';

/** A search covers every day, so its box takes the place of the day chips. */
export function DaysAndSearch({ filter }: { filter: AgendaFilter }): ReactNode {
  const { t } = useTranslation();
  const { days, day, query, setDay, setQuery } = filter;

  useAndroidBack(query !== undefined, () => setQuery(undefined));

  if (query !== undefined) {
    return (
      <Row>
        <Column fill>
          <SearchField
            autoFocus
            placeholder={t('agenda.search')}
            value={query}
            onChangeText={setQuery}
          />
        </Column>
        <Chip title={t('common.cancel')} onPress={() => setQuery(undefined)} />
      </Row>
    );
  }

  return (
    <Row>
      <Column fill style={styles.days}>
        <ChipRow>
          {days.map((date) => (
            <Chip
              key={date}
              title={formatDate(date, 'weekdayAndDay')}
              aria-label={formatDate(date, 'spoken')}
              selected={date === day}
              onPress={() => setDay(date)}
            />
          ))}
        </ChipRow>
      </Column>
      <Chip icon="search" aria-label={t('common.search')} onPress={() => setQuery('')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // A ChipRow reaches this far past its place, and would scroll under the search chip.
  days: { marginRight: spacing.lg },
});
