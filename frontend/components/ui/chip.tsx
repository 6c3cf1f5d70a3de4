import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, halfSteps, radii, sizes, spacing } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends TouchableProps {
  /** A chip with only an icon needs an `aria-label`. */
  title?: string;
  icon?: IconName;
  selected?: boolean;
}

/** A filter, or a small action beside a title. */
export function Chip({ title, icon, selected, style, ...rest }: Props): ReactNode {
  const color = selected ? 'white' : 'teal';
  return (
    <Touchable aria-selected={selected} style={[styles.target, style]} {...rest}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        {title !== undefined && (
          <Text preset="captionStrong" color={color} numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Chips that scroll sideways, out to the edges of a padded screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, maxWidth: 280 },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: halfSteps.tag,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  selected: { backgroundColor: colors.teal, borderColor: colors.teal },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, alignItems: 'center' },
});
