import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, halfSteps, radii, spacing, textScales, tones, type Tone } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const MAX_COUNT_SHOWN = 99;

interface Props {
  title: string;
  tone?: Tone;
  icon?: IconName;
}

/** A fact on a tinted ground. It cannot be tapped, and it wraps before it cuts anything off. */
export function Tag({ title, tone = 'mint', icon }: Props): ReactNode {
  const { ground, text } = tones[tone];
  return (
    <View style={styles.hugger}>
      <View style={[styles.tag, { backgroundColor: colors[ground] }]}>
        {icon && <Icon name={icon} size="sm" color={text} />}
        <Text preset="captionStrong" color={text}>
          {title}
        </Text>
      </View>
    </View>
  );
}

/** A number of things waiting. The control that it sits on says so in its own label. */
export function CountBubble({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View style={styles.bubble} aria-hidden>
      <Text preset="tab" color="deep" maxFontSizeMultiplier={textScales.fixed}>
        {count > MAX_COUNT_SHOWN ? `${MAX_COUNT_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the tag as wide as its text in a column, and centred in a row.
  hugger: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: halfSteps.tag,
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.tag,
  },
  bubble: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs + 1,
    paddingVertical: halfSteps.line,
    borderRadius: radii.pill,
    backgroundColor: colors.coral,
  },
});
