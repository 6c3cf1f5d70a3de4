import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, tones, type Tone } from '@/styles/tokens';
import { Icon } from './icon';
import { Text } from './text';

const AVATAR_TONES: Tone[] = ['coral', 'seafoam', 'straw', 'teal'];

export interface AvatarProps {
  name: string;
  photo?: ImageSource;
  size?: keyof typeof sizes.avatar;
  /** Left out, each name always gets the same one. */
  tone?: Tone;
  ringed?: boolean;
}

function initialsOf(name: string): string {
  const firstLetters = name.split(/\s+/).map((word) => [...word][0] ?? '');
  const [first = '', ...others] = firstLetters;
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

function toneOf(name: string): Tone {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return AVATAR_TONES[sum % AVATAR_TONES.length] ?? 'seafoam';
}

export function Avatar({ name, photo, size = 'md', tone, ringed }: AvatarProps): ReactNode {
  const diameter = sizes.avatar[size];
  const { ground, text } = tones[tone ?? toneOf(name)];

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: colors[ground] },
        ringed && styles.ring,
      ]}
    >
      {name ? (
        <Text
          preset="heading"
          color={text}
          allowFontScaling={false}
          style={{ fontSize: diameter / 3, lineHeight: diameter / 2 }}
        >
          {initialsOf(name)}
        </Text>
      ) : (
        <Icon name="person" color={text} />
      )}
      {photo && <Image source={photo} recyclingKey={photo.uri} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  ring: { borderWidth: sizes.ring, borderColor: colors.cream },
});
