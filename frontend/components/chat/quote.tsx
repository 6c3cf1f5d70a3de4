import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/styles/tokens';

/** A message's text away from its thread, where it can be selected and copied. */
export function Quote({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.well}>
      <Text selectable>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderBottomLeftRadius: radii.tight,
    backgroundColor: colors.sand,
  },
});
