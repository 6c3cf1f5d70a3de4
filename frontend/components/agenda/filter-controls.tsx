import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/field';
import type { AgendaFilter } from '@/hooks/use-agenda-filter';
import { formatDate } from '@/locales/dates';

interface Props {
  filter: AgendaFilter;
}

/** A search covers every day, so its box takes the place of the day chips. */
export function DaysOrSearch({ filter }: Props): ReactNode {
  const { t } = useTranslation();
  const { days, day, query, setDay, setQuery } = filter;

  if (query !== undefined) {
    return (
      <SearchField
        autoFocus
        placeholder={t('agenda.search')}
        value={query}
        onChangeText={setQuery}
      />
    );
  }
  return (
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
  );
}

export function SearchChip({ filter }: Props): ReactNode {
  const { t } = useTranslation();
  const isOpen = filter.query !== undefined;
  return (
    <Chip
      icon={isOpen ? 'close' : 'search'}
      aria-label={t(isOpen ? 'agenda.closeSearch' : 'common.search')}
      selected={isOpen}
      onPress={() => filter.setQuery(isOpen ? undefined : '')}
    />
  );
}
