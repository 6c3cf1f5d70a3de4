import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, halfSteps, radii, shadows, sizes, spacing, textScales } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { CountBubble } from './tag';
import { Text } from './text';
import { Touchable } from './touchable';

export function TabBar({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.ground, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View role="tablist" style={styles.bar}>
        {children}
      </View>
    </View>
  );
}

interface TabProps {
  title: string;
  icon: IconName;
  isSelected: boolean;
  count: number;
  onPress: () => void;
}

export function Tab({ title, icon, isSelected, count, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      // VoiceOver has no trait for a tab, and would read it as plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={count > 0 ? t('common.withNew', { title, count }) : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedPill]}>
        <Icon name={icon} color={isSelected ? 'deep' : 'mist'} />
        {count > 0 && (
          <View style={styles.count}>
            <CountBubble count={count} />
          </View>
        )}
      </View>
      <Text
        preset="tab"
        color={isSelected ? 'white' : 'mist'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={textScales.fixed}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ground: { paddingTop: spacing.xs, paddingHorizontal: spacing.md, backgroundColor: colors.cream },
  bar: {
    flexDirection: 'row',
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.teal,
    boxShadow: shadows.floating,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: halfSteps.line },
  iconPill: {
    width: sizes.control,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.teal,
  },
  selectedPill: { backgroundColor: colors.coral },
  count: {
    position: 'absolute',
    top: -spacing.xs,
    left: sizes.control / 2 + spacing.xs,
    padding: sizes.border,
    borderRadius: radii.pill,
    backgroundColor: colors.teal,
  },
});
