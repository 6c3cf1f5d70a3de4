import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '@/styles/tokens';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

const RISE: CSSAnimationProperties = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 80 }] } },
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
};

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Takes all the height there is, which a virtualized list needs. */
  tall?: boolean;
  children?: ReactNode;
}

/** A bottom sheet whose content does its own scrolling. It is open for as long as it is rendered. */
export function SheetFrame({ title, onClose, footer, tall, children }: SheetFrameProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A Modal would stay on top of a screen that opens over this one, as a notification's does.
  const isFocused = useIsFocused();

  // The Modal itself does not animate: iOS cannot present anything while one is sliding away.
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.stage, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, tall && styles.tall, { paddingBottom: insets.bottom }, RISE]}
        >
          <View style={styles.handle} />
          <Row spread style={styles.header}>
            <Text preset="heading" color="teal" role="heading" numberOfLines={3}>
              {title}
            </Text>
            <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
          {Boolean(footer) && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.cream,
  },
  tall: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: sizes.target,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.mist,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  footer: { padding: spacing.lg, paddingTop: spacing.xs },
});
