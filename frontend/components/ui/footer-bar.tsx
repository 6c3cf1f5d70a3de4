import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView, type KeyboardStickyViewProps } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '@/styles/tokens';

/** Holds a screen's main actions above the home bar, and above the keyboard while it is open. */
export function FooterBar(props: KeyboardStickyViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: sizes.hairline,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
});
