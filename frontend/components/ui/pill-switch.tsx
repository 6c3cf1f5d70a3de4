import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, tones, type Tone } from '@/styles/tokens';
import { Text } from './text';
import { Touchable } from './touchable';

interface Option<Value> {
  value: Value;
  title: string;
  /** What a screen reader says, where the title alone is not enough. */
  label?: string;
  tone?: Tone;
}

interface Props<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  /** Called for the chosen option too. */
  onPress: (value: Value) => void;
  /** For many options on one line: they keep only the padding that is left over. */
  dense?: boolean;
  /** Keeps it as wide as its options. On a phone, options that grow make it fill its line. */
  snug?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillSwitch<Value extends string>(props: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" style={[styles.well, props.style]}>
      {props.options.map(({ value, title, label, tone = 'teal' }) => {
        const isChosen = value === props.value;
        const { ground, text } = tones[isChosen ? tone : 'sand'];
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isChosen}
            onPress={() => props.onPress(value)}
            style={!props.snug && styles.option}
          >
            <View
              style={[
                styles.pill,
                props.dense && styles.dense,
                { backgroundColor: colors[ground] },
              ]}
            >
              <Text preset="captionStrong" color={text} centered>
                {title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.sand,
  },
  dense: { paddingHorizontal: spacing.xs / 2 },
  option: { flexGrow: 1 },
  pill: {
    minHeight: sizes.chip,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
