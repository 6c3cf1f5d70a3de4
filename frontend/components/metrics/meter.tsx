import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorName } from '@/styles/tokens';

interface Props {
  value: number;
  of: number;
  color?: ColorName;
  ground?: ColorName;
}

/** Always decoration: the figures stand beside it. */
export function Meter({ value, of, color = 'teal', ground = 'sand' }: Props): ReactNode {
  const percent = of > 0 ? Math.min(100, (value / of) * 100) : 0;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[ground] }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radii.pill },
});
