import type { Side } from '@wellmet/contract/interests';
import type { Reason } from '@wellmet/contract/reasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIDE_TONES } from '@/components/interests/side-tones';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, halfSteps, radii, spacing, tones } from '@/styles/tokens';

const LINK_ICONS = { complement: 'swap-horizontal', shared: 'reorder-two' } as const;

interface DeclarationProps {
  who: string;
  side: Side;
  topic: string;
}

function Declaration({ who, side, topic }: DeclarationProps): ReactNode {
  const { ground, text } = tones[SIDE_TONES[side]];
  return (
    <Column fill style={[styles.declaration, { backgroundColor: colors[ground] }]}>
      <Text preset="caption" color={text}>
        {who}
      </Text>
      <Text preset="heading" color={text}>
        {topic}
      </Text>
    </Column>
  );
}

/** One reason with its source: what each person declared, and the rule that joins the two. */
export function ReasonCard({ reason, name }: { reason: Reason; name: string }): ReactNode {
  const { rule, topic, mySide, theirSide } = reason;
  const { t } = useTranslation();
  const words = {
    topic,
    sentence: t(`reasons.sentence.${rule}`, { topic }),
    mine: t(`reasons.mine.${mySide}`),
    theirs: t(`reasons.theirs.${theirSide}`, { name }),
    ruleName: t(`reasons.ruleName.${rule}`),
    ruleText: t(`reasons.ruleText.${rule}`),
  };

  return (
    <Card accessible role="group" aria-label={t('reasons.spoken', words)}>
      <Text preset="bodyStrong">{words.sentence}</Text>
      <Row>
        <Declaration who={words.mine} side={mySide} topic={topic} />
        <Icon name={LINK_ICONS[rule]} color="muted" />
        <Declaration who={words.theirs} side={theirSide} topic={topic} />
      </Row>
      <Text preset="caption" color="muted">
        <Text preset="captionStrong">{words.ruleName}</Text>. {words.ruleText}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  declaration: {
    alignSelf: 'stretch',
    gap: halfSteps.line,
    padding: spacing.md,
    borderRadius: radii.tag,
  },
});
