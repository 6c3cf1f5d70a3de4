import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, halfSteps, radii, sizes, spacing } from '@/styles/tokens';
import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  action?: ButtonProps;
}

/** Says why there is nothing to show, and offers the next step. */
export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" centered style={styles.empty}>
      <View style={styles.emblem}>
        <View style={styles.accent} />
        <Icon name={icon} size="xl" />
      </View>
      <Column gap="xs">
        <Text preset="heading" color="teal" role="heading" centered>
          {title}
        </Text>
        {Boolean(text) && (
          <Text color="muted" centered>
            {text}
          </Text>
        )}
      </Column>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

const GHOST_OPACITIES = [1, 0.7, 0.4];

/** The outline of a few cards, while the real ones are on their way. */
export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {GHOST_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <Row gap="md">
            <View style={styles.ghostAvatar} />
            <Column fill gap="sm">
              <View style={[styles.ghostLine, styles.shortLine]} />
              <View style={styles.ghostLine} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl * 1.5 },
  // The mark's speech bubble: round, with one tight corner.
  emblem: {
    padding: spacing.xl,
    borderRadius: radii.sheet + spacing.sm,
    borderBottomLeftRadius: radii.tight,
    backgroundColor: colors.seafoam,
  },
  accent: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.xs,
    padding: halfSteps.card,
    borderRadius: radii.button,
    borderBottomRightRadius: radii.tight,
    backgroundColor: colors.coral,
  },
  action: { paddingHorizontal: spacing.xl },
  ghostAvatar: {
    width: sizes.avatar.md,
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.sand,
  },
  ghostLine: { height: spacing.md, borderRadius: radii.pill, backgroundColor: colors.sand },
  shortLine: { width: '55%' },
});
