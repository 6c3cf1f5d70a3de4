import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, halfSteps, radii, type ColorName } from '@/styles/tokens';

const LOOKS = {
  mine: { ground: 'teal', text: 'white' },
  theirs: { ground: 'white', text: 'ink' },
  removed: { ground: 'cream', text: 'muted' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface Props {
  text: string;
  side: 'mine' | 'theirs';
  isRemoved?: boolean;
  /** The time or the state of sending, under the bubble. */
  caption: { text: string; icon?: IconName; color?: ColorName };
  hint?: string;
  onPress?: () => void;
}

export function Bubble({ text, side, isRemoved, caption, hint, onPress }: Props): ReactNode {
  const look = LOOKS[isRemoved ? 'removed' : side];
  const captionColor = caption.color ?? 'muted';
  const frame = [styles.frame, side === 'mine' && styles.frameAtEnd];

  const content = (
    <>
      <View style={[styles.bubble, styles[side], { backgroundColor: colors[look.ground] }]}>
        <Text color={look.text}>{text}</Text>
      </View>
      <Row gap="xs">
        <Text preset="caption" color={captionColor}>
          {caption.text}
        </Text>
        {caption.icon && <Icon name={caption.icon} size="sm" color={captionColor} />}
      </Row>
    </>
  );

  return onPress ? (
    <Touchable accessibilityHint={hint} onPress={onPress} style={frame}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={frame}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '84%', alignSelf: 'flex-start', alignItems: 'flex-start' },
  frameAtEnd: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: halfSteps.card,
    paddingVertical: halfSteps.bubble,
    borderRadius: radii.card,
  },
  mine: { borderBottomRightRadius: radii.tight },
  theirs: { borderBottomLeftRadius: radii.tight },
});
