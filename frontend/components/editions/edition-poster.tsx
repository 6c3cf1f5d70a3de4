import type { EditionSummary } from '@wellmet/contract/editions';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { formatDateRange } from '@/locales/dates';

interface Props {
  edition: EditionSummary;
  /** Tags above the name. */
  children?: ReactNode;
}

export function EditionPoster({ edition, children }: Props): ReactNode {
  return (
    <Card teal>
      {Boolean(children) && <Row wrap>{children}</Row>}
      <Text preset="title" color="white">
        {edition.name}
      </Text>
      <Row wrap>
        <Row gap="xs" style={styles.fact}>
          <Icon name="calendar-outline" size="sm" color="mist" />
          <Text color="mist">{formatDateRange(edition)}</Text>
        </Row>
        <Row gap="xs" style={styles.fact}>
          <Icon name="location-outline" size="sm" color="mist" />
          <Text color="mist">{edition.city}</Text>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { maxWidth: '100%' },
});
