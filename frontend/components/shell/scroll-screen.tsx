import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FooterBar } from '@/components/ui/footer-bar';
import type { DiscardGuard } from '@/hooks/use-discard-guard';
import { spacing } from '@/styles/tokens';
import { DiscardQuestion } from './discard-question';
import { Screen, type ScreenProps } from './screen';

interface PageProps {
  footerHeight?: number;
  children: ReactNode;
}

/** Padded content that scrolls, and keeps the focused field above the keyboard. */
export function ScrollPage({ footerHeight = 0, children }: PageProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

interface Props extends ScreenProps {
  /** The main actions, kept above the keyboard. */
  footer?: ReactNode;
  guard?: DiscardGuard;
}

/** A form or a detail screen. */
export function ScrollScreen({ footer, guard, children, ...screen }: Props): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen {...screen}>
      <ScrollPage footerHeight={footerHeight}>{children}</ScrollPage>
      {Boolean(footer) && (
        <FooterBar onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </FooterBar>
      )}
      {guard && <DiscardQuestion guard={guard} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
