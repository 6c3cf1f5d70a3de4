import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, halfSteps, radii, shadows, sizes, spacing } from '@/styles/tokens';
import { Divider } from './layout';

const CARD_PADDING = halfSteps.card;

export function Card({ teal, style, ...rest }: ViewProps & { teal?: boolean }): ReactNode {
  return <View style={[styles.card, teal && styles.teal, style]} {...rest} />;
}

/** A card of rows, with a hairline between each two. */
export function RowCard({ children, ...rest }: ViewProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.rows} {...rest}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a `RowCard`, for a list that draws only the rows in view. */
export function CardSlice({ isFirst, isLast, children }: SliceProps): ReactNode {
  return (
    <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: CARD_PADDING,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.line,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  teal: { padding: spacing.lg, borderColor: colors.teal, backgroundColor: colors.teal },
  rows: { gap: 0, paddingVertical: 0 },
  slice: {
    paddingHorizontal: CARD_PADDING,
    borderLeftWidth: sizes.hairline,
    borderRightWidth: sizes.hairline,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
  firstSlice: {
    borderTopWidth: sizes.hairline,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSlice: {
    borderBottomWidth: sizes.hairline,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
