import type { Interest, Side } from '@wellmet/contract/interests';
import type { Direction, SuggestionFilters } from '@wellmet/contract/suggestions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { spacing } from '@/styles/tokens';

const COMPLEMENT_OF: Record<Side, Direction> = {
  seek: 'offers-what-i-seek',
  offer: 'seeks-what-i-offer',
};

interface Props {
  interests: Interest[];
  filters: SuggestionFilters;
  onChoose: (filters: SuggestionFilters) => void;
  onClose: () => void;
}

/** Lists only the person's own topics, since no other can be a reason. */
export function TopicFilterSheet({ interests, filters, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const clear = filters.topic !== undefined && (
    <Button variant="secondary" title={t('people.filters.clear')} onPress={() => onChoose({})} />
  );

  return (
    <Sheet title={t('people.filters.byTopic')} onClose={onClose} footer={clear}>
      <RowCard>
        {interests.map(({ topic, side }) => {
          const direction = COMPLEMENT_OF[side];
          const isTopicChosen = topic === filters.topic;
          return (
            <Row key={topic} wrap spread lineGap="none" style={styles.row}>
              <Text preset="bodyStrong">{topic}</Text>
              <Row wrap lineGap="none" style={styles.chips}>
                <Chip
                  title={t(`people.filters.who.${direction}`, { topic: t('people.filters.it') })}
                  aria-label={t(`people.filters.who.${direction}`, { topic })}
                  selected={isTopicChosen && filters.direction === direction}
                  onPress={() => onChoose({ topic, direction })}
                />
                <Chip
                  title={t('people.filters.anyone')}
                  aria-label={t('people.filters.anyoneOn', { topic })}
                  selected={isTopicChosen && !filters.direction}
                  onPress={() => onChoose({ topic })}
                />
              </Row>
            </Row>
          );
        })}
      </RowCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  chips: { flexShrink: 1 },
});
