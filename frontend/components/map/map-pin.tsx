import type { Room } from '@wellmet/contract/agenda';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, shadows, sizes, spacing, textScales, tones } from '@/styles/tokens';

const DOT = 18;
const EDGE = 0.15;
// The dot is at the centre of this box, so that scaling the box leaves the dot on its spot.
const BOX = { width: 124, height: 2 * sizes.target - DOT };

interface Props {
  room: Room;
  isChosen?: boolean;
  onPress?: () => void;
  style?: ComponentProps<typeof Animated.View>['style'];
}

/** Goes inside a view that is exactly as large as the map's image. */
export function MapPin({ room: { name, mapX, mapY }, isChosen, onPress, style }: Props): ReactNode {
  if (mapX === null || mapY === null) return null;
  const { ground, text } = tones[isChosen ? 'coral' : 'teal'];
  const fill = { backgroundColor: colors[ground] };
  // Near an edge of the map, the label leans inwards so that it is not cut off.
  const flexDirection = mapY > 1 - EDGE ? 'column-reverse' : 'column';
  const lean = mapX < EDGE || mapX > 1 - EDGE ? 0.5 - mapX : 0;

  const marker = (
    <View style={[styles.marker, { flexDirection }]}>
      <View style={[styles.dot, fill]} />
      {name !== '' && (
        <View style={[styles.label, fill, { transform: [{ translateX: `${lean * 100}%` }] }]}>
          <Text
            preset="tab"
            color={text}
            numberOfLines={1}
            maxFontSizeMultiplier={textScales.fixed}
          >
            {name}
          </Text>
        </View>
      )}
    </View>
  );

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[
        styles.box,
        { left: `${mapX * 100}%`, top: `${mapY * 100}%`, flexDirection },
        isChosen && styles.inFront,
        style,
      ]}
    >
      {onPress ? <Touchable onPress={onPress}>{marker}</Touchable> : marker}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    ...BOX,
    marginLeft: -BOX.width / 2,
    marginTop: -BOX.height / 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  inFront: { zIndex: 1 },
  marker: { height: sizes.target, alignItems: 'center', gap: spacing.xs / 2 },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radii.pill,
    borderWidth: sizes.ring,
    borderColor: colors.white,
    boxShadow: shadows.floating,
  },
  label: {
    maxWidth: BOX.width,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
