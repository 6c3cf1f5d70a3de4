import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { colors, radii, sizes, tones } from '@/styles/tokens';

/** Stands where a sender's avatar would, in the shape of the mark's speech bubble. */
export function Megaphone({ isNew }: { isNew?: boolean }): ReactNode {
  const { ground, text } = tones[isNew ? 'coral' : 'seafoam'];
  return (
    <View style={[styles.bubble, { backgroundColor: colors[ground] }]}>
      <Icon name="megaphone-outline" color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    width: sizes.avatar.sm,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderBottomLeftRadius: radii.tight,
  },
});
