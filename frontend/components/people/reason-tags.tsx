import type { Reason } from '@wellmet/contract/reasons';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { halfSteps, spacing } from '@/styles/tokens';

const SHOWN_AT_FIRST = 3;

const LOOKS = {
  complement: { tone: 'blush', icon: 'swap-horizontal' },
  shared: { tone: 'mint', icon: 'pricetag-outline' },
} as const;

export function ReasonTags({ reasons }: { reasons: Reason[] }): ReactNode {
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const shown = isUnfolded ? reasons : reasons.slice(0, SHOWN_AT_FIRST);
  if (reasons.length === 0) return null;

  return (
    <>
      <Row wrap style={styles.tags}>
        {shown.map(({ rule, topic }) => (
          <Tag key={topic} {...LOOKS[rule]} title={t(`reasons.sentence.${rule}`, { topic })} />
        ))}
      </Row>
      {shown.length < reasons.length && (
        <LinkButton
          title={t('reasons.more')}
          onPress={() => setIsUnfolded(true)}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { gap: halfSteps.tag },
  more: { marginVertical: -spacing.sm },
});
