import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, textScales, typography, type ColorName, type TextPreset } from '@/styles/tokens';

interface Props extends TextProps {
  preset?: TextPreset;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  preset = 'body',
  color = 'ink',
  centered,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={textScales.most}
      style={[
        styles.wrapping,
        typography[preset],
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

/** The small capitals above a card or a group of rows. */
export function SectionLabel(props: Props): ReactNode {
  return <Text preset="label" color="muted" role="heading" {...props} />;
}

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
});
