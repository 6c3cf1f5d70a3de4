import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ContentProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  trailing?: ReactNode;
  danger?: boolean;
  /** Drawn under the detail, such as tags. */
  children?: ReactNode;
}

function Content(props: ContentProps): ReactNode {
  const { title, detail, icon, leading, trailing, danger, children } = props;
  return (
    <Row gap="md" style={styles.row}>
      {icon ? <Icon name={icon} size="lg" color={danger ? 'red' : 'teal'} /> : leading}
      <Column fill gap="xs">
        <View>
          <Text preset="bodyStrong" color={danger ? 'red' : 'ink'}>
            {title}
          </Text>
          {Boolean(detail) && (
            <Text preset="caption" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

interface ListRowProps extends ContentProps {
  onPress?: () => unknown;
  'aria-label'?: string;
}

/** A row of a card or a sheet. One that can be tapped ends in a chevron unless told otherwise. */
export function ListRow({ onPress, 'aria-label': label, ...content }: ListRowProps): ReactNode {
  if (!onPress) return <Content {...content} />;

  const chevron = !content.danger && <Icon name="chevron-forward" color="muted" />;
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Content
        {...content}
        trailing={content.trailing === undefined ? chevron : content.trailing}
      />
    </Touchable>
  );
}

interface SwitchRowProps extends ContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <Content {...content} trailing={track} />
    </Touchable>
  );
}

const CHOICE_ICONS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface ChoiceRowProps extends ContentProps {
  role?: keyof typeof CHOICE_ICONS;
  isChosen: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role = 'radio',
  isChosen,
  onPress,
  ...content
}: ChoiceRowProps): ReactNode {
  const mark = (
    <Icon
      name={CHOICE_ICONS[role][isChosen ? 'on' : 'off']}
      size="lg"
      color={isChosen ? 'teal' : 'fieldBorder'}
    />
  );
  return (
    <Touchable role={role} aria-checked={isChosen} onPress={onPress}>
      <Content {...content} trailing={mark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, paddingVertical: spacing.md },
  track: {
    width: sizes.control,
    padding: sizes.ring,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.teal },
  thumb: {
    width: sizes.icon.lg - 1,
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
