import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { SectionLabel, Text } from '@/components/ui/text';
import type { ColorName } from '@/styles/tokens';

interface Props {
  title: string;
  facts: readonly string[];
  icon: IconName;
  color?: ColorName;
}

export function FactCard({ title, facts, icon, color }: Props): ReactNode {
  return (
    <Card>
      <SectionLabel>{title}</SectionLabel>
      {facts.map((fact) => (
        <Row key={fact} style={styles.fact}>
          <Icon name={icon} color={color} />
          <Text>{fact}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
});
