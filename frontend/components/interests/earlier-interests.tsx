import type { Interest } from '@wellmet/contract/interests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useAppSelector } from '@/hooks/use-store';
import { selectEarlierInterests } from '@/store/selectors/interests';
import { spacing } from '@/styles/tokens';
import { SIDE_TONES } from './side-tones';

/** Offers last edition's interests. Taking them fills the form, and saving is still up to the person. */
export function EarlierInterests({ onUse }: { onUse: (interests: Interest[]) => void }): ReactNode {
  const { t } = useTranslation();
  const earlier = useAppSelector(selectEarlierInterests);
  if (!earlier) return null;

  return (
    <Card style={styles.card}>
      <Text preset="bodyStrong">{t('interests.earlier', { name: earlier.editionName })}</Text>
      <Row wrap>
        {earlier.interests.map(({ topic, side }) => (
          <Tag
            key={topic}
            tone={SIDE_TONES[side]}
            title={t(`interests.sideOf.${side}`, { topic })}
          />
        ))}
      </Row>
      <Button
        variant="secondary"
        title={t('interests.useEarlier')}
        onPress={() => onUse(earlier.interests)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
});
