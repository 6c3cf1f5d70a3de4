import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import type { PagedList } from '@/hooks/use-paged-list';
import type { Source } from '@/hooks/use-saved-copy';
import { colors, spacing } from '@/styles/tokens';
import { NotLoaded } from './not-loaded';

type ListSource = Source & Partial<Pick<PagedList<unknown>, 'hasMore' | 'loadMore'>>;

interface Props<Item> extends FlashListProps<Item> {
  source: ListSource;
  empty: ReactElement | null;
  /** Puts a gap between the items, for a list of separate cards. */
  spaced?: boolean;
  /** Names the search or filter that is shown. When it changes, the list starts from its top. */
  topKey?: string;
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

function MoreToCome({ source }: { source: ListSource }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.more}>
      {source.failure ? (
        <Button variant="secondary" title={t('common.loadMore')} onPress={source.loadMore} />
      ) : (
        <ActivityIndicator color={colors.teal} aria-label={t('common.loadingMore')} />
      )}
    </View>
  );
}

/** A virtualized list that pulls to refresh, pages, and has loading, error and empty states. */
export function List<Item>({ source, empty, spaced, topKey, ...list }: Props<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const [isPulled, setIsPulled] = useState(false);

  async function refresh(): Promise<void> {
    setIsPulled(true);
    await source.refresh();
    setIsPulled(false);
  }

  return (
    <FlashList
      key={topKey}
      refreshing={isPulled}
      onRefresh={refresh}
      onEndReached={source.loadMore}
      onEndReachedThreshold={1.5}
      ItemSeparatorComponent={spaced ? Gap : undefined}
      ListEmptyComponent={source.isLoaded ? empty : <NotLoaded source={source} />}
      // Left on, it would scroll past whatever is added at the top, or brought back by a filter.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.lg }}
      {...list}
      ListFooterComponent={
        source.hasMore ? <MoreToCome source={source} /> : list.ListFooterComponent
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  gap: { height: spacing.md },
  more: { paddingTop: spacing.lg },
});
