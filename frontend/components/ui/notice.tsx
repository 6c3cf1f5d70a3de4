import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, halfSteps, radii, spacing, tones } from '@/styles/tokens';
import { LinkButton } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  icon: IconName;
  title?: string;
  text: string;
  tone?: 'mint' | 'straw' | 'blush' | 'sand';
  action?: { title: string; onPress: () => void };
}

/** Something worth knowing, on a tinted ground. */
export function Notice({ icon, title, text, tone = 'mint', action }: Props): ReactNode {
  const { ground, text: color } = tones[tone];
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors[ground] }]}>
      <Icon name={icon} color={color} />
      <Column fill>
        {title !== undefined && (
          <Text preset="bodyStrong" color={color}>
            {title}
          </Text>
        )}
        <Text preset="caption" color={tone === 'mint' ? 'muted' : color}>
          {text}
        </Text>
        {action && <LinkButton {...action} color={color} style={styles.action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: halfSteps.card, borderRadius: radii.card },
  action: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
