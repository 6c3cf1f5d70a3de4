import type { EditionSummary } from '@wellmet/contract/editions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { datesAndCityOf } from '@/locales/phrases';
import { colors, halfSteps, radii, spacing } from '@/styles/tokens';

interface Props {
  edition: EditionSummary;
  count: number;
  /** The stuck copy is drawn over the list, outside its padding. */
  isStuck: boolean;
}

export function EditionHeading({ edition, count, isStuck }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" aria-hidden={isStuck} style={[styles.heading, isStuck && styles.stuck]}>
      <View style={styles.stripe} />
      <Column fill>
        <Text preset="heading" color="teal" role="heading">
          {edition.name}
        </Text>
        <Text preset="caption" color="muted">
          {datesAndCityOf(edition)}
        </Text>
      </Column>
      <Text preset="caption" color="muted">
        {t('contacts.count', { count })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm, backgroundColor: colors.cream },
  stuck: { paddingHorizontal: spacing.lg },
  stripe: {
    alignSelf: 'stretch',
    width: spacing.xs,
    marginVertical: halfSteps.line,
    borderRadius: radii.pill,
    backgroundColor: colors.coral,
  },
});
