import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing, textScales } from '@/styles/tokens';
import { Row } from './layout';
import { Text } from './text';

export function TopBar({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.ground, { paddingTop: insets.top }]}>
      <Row gap="xs" style={styles.bar}>
        {children}
      </Row>
    </View>
  );
}

interface TitleProps {
  title: string;
  subtitle?: string;
  /** Drawn before the text, such as the mark or an avatar. */
  leading?: ReactNode;
  /** Drawn right after the title, such as a chevron. */
  suffix?: ReactNode;
}

export function TopBarTitle({ title, subtitle, leading, suffix }: TitleProps): ReactNode {
  const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: textScales.fixed };
  return (
    <Row>
      {leading}
      <View style={styles.lines}>
        <Row gap="xs">
          <Text preset="heading" color="white" role="heading" {...oneLine}>
            {title}
          </Text>
          {suffix}
        </Row>
        {Boolean(subtitle) && (
          <Text preset="caption" color="mist" {...oneLine}>
            {subtitle}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.teal },
  bar: { minHeight: sizes.topBar, paddingHorizontal: spacing.xs },
  lines: { flexShrink: 1 },
});
