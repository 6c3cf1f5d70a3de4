import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes, spacing, type ColorName } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { ground: 'teal', border: 'teal', text: 'white' },
  secondary: { ground: 'white', border: 'teal', text: 'teal' },
  danger: { ground: 'red', border: 'red', text: 'white' },
  /** Stands where a button was, once there is nothing more to do. */
  settled: { ground: 'sand', border: 'sand', text: 'muted' },
  quiet: { ground: 'clear', border: 'clear', text: 'muted' },
  quietDanger: { ground: 'clear', border: 'clear', text: 'red' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps extends TouchableProps {
  title: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  /** Shares a wrapping row with its neighbours, and takes a line of its own when text is large. */
  grow?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { title, variant = 'primary', icon, busy, grow, disabled, style, ...rest } = props;
  const { ground, border, text } = VARIANTS[variant];

  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        { backgroundColor: colors[ground], borderColor: colors[border] },
        grow && styles.grow,
        disabled && variant !== 'settled' && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator color={colors[text]} aria-hidden />}
      {icon && !busy && <Icon name={icon} color={text} />}
      <Text preset="bodyStrong" color={text} centered>
        {title}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, style, ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...rest}>
      <Icon name={icon} size="lg" color={color} />
    </Touchable>
  );
}

interface LinkButtonProps extends TouchableProps {
  title: string;
  color?: ColorName;
}

/** A small action that lines up with the text around it. */
export function LinkButton({ title, color = 'teal', style, ...rest }: LinkButtonProps): ReactNode {
  return (
    <Touchable style={[styles.link, style]} {...rest}>
      <Text preset="captionStrong" color={color} style={styles.linkText}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md - sizes.hairline,
    borderRadius: radii.button,
    borderWidth: sizes.hairline,
  },
  grow: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
  disabled: { opacity: opacities.disabled },
  iconButton: { alignItems: 'center', borderRadius: radii.pill },
  link: { alignSelf: 'flex-start' },
  linkText: { textDecorationLine: 'underline' },
});
