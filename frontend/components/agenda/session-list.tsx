import { eventDayAt } from '@wellmet/contract/time';
import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List } from '@/components/shell/list';
import { Row } from '@/components/ui/layout';
import { SectionLabel } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useOpenEdition } from '@/hooks/use-open-edition';
import type { Source } from '@/hooks/use-saved-copy';
import { formatDate } from '@/locales/dates';
import { joinFacts } from '@/locales/phrases';
import { withHeadings, type Heading, type Slot } from '@/store/selectors/timetable';
import { colors, radii, sizes } from '@/styles/tokens';

function DayHeading({ day, part }: Heading): ReactNode {
  const { t } = useTranslation();
  const { city } = useOpenEdition();
  const title = part ? t(`agenda.parts.${part}`) : formatDate(day, 'spoken');

  return (
    <Row gap="xs">
      {part === 'now' && <View style={styles.liveDot} />}
      <SectionLabel color={part === 'now' ? 'brick' : 'muted'}>
        {joinFacts(title, part !== 'next' && t('agenda.localTime', { city }))}
      </SectionLabel>
    </Row>
  );
}

interface Props {
  source: Source;
  slots: Slot[];
  SlotRow: ComponentType<{ slot: Slot }>;
  empty: ReactElement;
  /** Search results are read from the top. */
  isSearch?: boolean;
}

/** Sessions under their days, opening at what is on now. A new `key` opens it afresh. */
export function SessionList({ source, slots, SlotRow, empty, isSearch }: Props): ReactNode {
  const now = useNow();
  const today = eventDayAt(now, useOpenEdition().timezone);
  const rows = withHeadings(slots, today, new Date(now).toISOString());
  const nowIndex = rows.findIndex((row) => 'part' in row && row.part !== 'earlier');
  // Settled once, so that the passing of time never scrolls the list under its reader.
  const [openingIndex] = useState(nowIndex > 0 && !isSearch ? nowIndex : undefined);

  return (
    <List
      spaced
      source={source}
      data={rows}
      initialScrollIndex={openingIndex}
      keyExtractor={(row) => ('session' in row ? row.session.id : `${row.day} ${row.part}`)}
      getItemType={(row) => ('session' in row ? 'session' : 'heading')}
      renderItem={({ item }) =>
        'session' in item ? <SlotRow slot={item} /> : <DayHeading {...item} />
      }
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  liveDot: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.pill,
    backgroundColor: colors.brick,
  },
});
