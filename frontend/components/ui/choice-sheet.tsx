import { FlashList } from '@shopify/flash-list';
import { filterBySearch } from '@wellmet/contract/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles/tokens';
import { CardSlice, RowCard } from './card';
import { SearchField } from './field';
import { ChoiceRow } from './list-row';
import { Sheet } from './sheet';
import { SheetFrame } from './sheet-frame';
import { EmptyState } from './states';

const MOST_WITHOUT_SEARCH = 10;

export interface Choice {
  value: string;
  title: string;
  detail?: string;
  leading?: ReactNode;
}

interface Props {
  title: string;
  choices: Choice[];
  chosen: string[];
  /** Checkboxes are for choosing several. */
  role?: 'radio' | 'checkbox';
  onPress: (value: string) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** A list to pick from. A long one gets a search box and draws only the rows in view. */
export function ChoiceSheet({ choices, chosen, role, onPress, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = filterBySearch(choices, query, ({ title, detail = '' }) => `${title} ${detail}`);

  function rowOf({ value, ...content }: Choice): ReactElement {
    const isChosen = chosen.includes(value);
    return (
      <ChoiceRow {...content} role={role} isChosen={isChosen} onPress={() => onPress(value)} />
    );
  }

  if (choices.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheet}>
        <RowCard>
          {choices.map((choice) => (
            <View key={choice.value}>{rowOf(choice)}</View>
          ))}
        </RowCard>
      </Sheet>
    );
  }

  return (
    <SheetFrame tall {...sheet}>
      <View style={styles.padded}>
        <SearchField placeholder={t('common.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={found}
        keyExtractor={({ value }) => value}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === found.length - 1}>
            {rowOf(item)}
          </CardSlice>
        )}
        ListEmptyComponent={<EmptyState icon="search" title={t('common.noMatch', { query })} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.padded}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
