import { SIDES, type Side } from '@wellmet/contract/interests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/layout';
import { PillSwitch } from '@/components/ui/pill-switch';
import { Text } from '@/components/ui/text';
import { spacing } from '@/styles/tokens';

const TONES = { offer: 'teal', seek: 'coral' } as const;

interface Props {
  topic: string;
  side: Side | undefined;
  /** Gets undefined when the chosen side is tapped again. */
  onChange: (topic: string, side: Side | undefined) => void;
}

export function TopicRow({ topic, side, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.row}>
      <Text preset="bodyStrong" style={styles.topic}>
        {topic}
      </Text>
      <PillSwitch
        snug
        options={SIDES.map((value) => ({
          value,
          title: t(`interests.side.${value}`),
          label: t(`interests.sideOf.${value}`, { topic }),
          tone: TONES[value],
        }))}
        value={side}
        onPress={(pressed) => onChange(topic, pressed === side ? undefined : pressed)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  topic: { flexGrow: 1, flexBasis: '35%' },
});
