import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '@/styles/tokens';
import { Text } from './text';
import { Touchable } from './touchable';

// Clears the tab bar and a screen's footer.
const LIFT = sizes.topBar + spacing.xl + spacing.sm;

interface Props {
  message: string;
  action?: { title: string; onPress: () => void };
}

export function Toast({ message, action }: Props): ReactNode {
  const insets = useSafeAreaInsets();

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <KeyboardStickyView style={[styles.stage, { bottom: insets.bottom + LIFT }]}>
      <View style={styles.pill}>
        <Text preset="captionStrong" color="white" role="alert" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress}>
            <Text preset="bodyStrong" color="coral" centered>
              {action.title}
            </Text>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', alignSelf: 'center', maxWidth: '90%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
  },
  message: { paddingVertical: spacing.md },
});
