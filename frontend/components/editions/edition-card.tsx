import type { Edition } from '@wellmet/contract/editions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useEnterEdition } from '@/hooks/use-enter-edition';
import { formatDate } from '@/locales/dates';
import { datesAndCityOf, joinFacts } from '@/locales/phrases';
import { colors, halfSteps, radii, sizes, spacing } from '@/styles/tokens';
import { EditionPoster } from './edition-poster';

interface Props {
  edition: Edition;
  isHappening: boolean;
}

export function EditionCard({ edition, isHappening }: Props): ReactNode {
  const { t } = useTranslation();
  const enterEdition = useEnterEdition();
  const isOrganizer = edition.role === 'organizer';

  return (
    <Touchable onPress={() => enterEdition(edition.id)}>
      {isHappening ? (
        <EditionPoster edition={edition}>
          <Tag tone="coral" title={t('editions.period.now')} />
          {isOrganizer && <Tag tone="seafoam" title={t('editions.organizer')} />}
        </EditionPoster>
      ) : (
        <Card>
          <Row gap="md">
            <Column centered aria-hidden style={styles.leaf}>
              <Text preset="label" color="teal">
                {formatDate(edition.startDate, 'month')}
              </Text>
              <Text preset="heading" color="teal">
                {formatDate(edition.startDate, 'day')}
              </Text>
            </Column>
            <Column fill>
              <Text preset="heading">{edition.name}</Text>
              <Text preset="caption" color="muted">
                {joinFacts(datesAndCityOf(edition), isOrganizer && t('editions.organizer'))}
              </Text>
            </Column>
            <Icon name="chevron-forward" color="muted" />
          </Row>
        </Card>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  leaf: {
    minWidth: sizes.control + spacing.xs,
    padding: halfSteps.tag,
    borderRadius: radii.tag,
    backgroundColor: colors.mint,
  },
});
