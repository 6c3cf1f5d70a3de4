import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing, tones, type Tone } from '@/styles/tokens';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  text: string;
  trailing?: ReactNode;
  /** Drawn across the bottom. */
  children?: ReactNode;
}

/** The strip under the camera, made to be read at arm's length. */
export function Banner({ tone, icon, title, text, trailing, children }: Props): ReactNode {
  const { ground, text: color } = tones[tone];
  return (
    <Column gap="sm" style={[styles.banner, { backgroundColor: colors[ground] }]}>
      <Row gap="md">
        <Icon name={icon} size="xl" color={color} />
        <Column fill>
          <Text preset={tone === 'sand' ? 'heading' : 'title'} color={color}>
            {title}
          </Text>
          {text !== '' && <Text color={color}>{text}</Text>}
        </Column>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.target * 2,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
