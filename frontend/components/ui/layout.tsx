import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, sizes, spacing, type Space } from '@/styles/tokens';

interface Props extends ViewProps {
  gap?: Space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({
  gap = 'none',
  fill,
  centered,
  style,
  ...rest
}: Props & { centered?: boolean }): ReactNode {
  return (
    <View
      style={[{ gap: spacing[gap] }, fill && styles.fill, centered && styles.centered, style]}
      {...rest}
    />
  );
}

export function Row({
  gap = 'sm',
  lineGap = gap,
  fill,
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; lineGap?: Space; spread?: boolean }): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { columnGap: spacing[gap], rowGap: spacing[lineGap] },
        fill && styles.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...rest}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  centered: { alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  divider: { height: sizes.hairline, backgroundColor: colors.line },
});
