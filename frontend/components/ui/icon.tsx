import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { colors, sizes, type ColorName } from '@/styles/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: keyof typeof sizes.icon;
  color?: ColorName;
}

/** Always decoration: the text or the control's label beside it carries the meaning. */
export function Icon({ name, size = 'md', color = 'teal' }: Props): ReactNode {
  return <Ionicons name={name} size={sizes.icon[size]} color={colors[color]} aria-hidden />;
}
