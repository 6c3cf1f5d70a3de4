import type { Metrics } from '@wellmet/contract/metrics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Meter } from './meter';

const SMALL_TOTALS = ['connectionsMade', 'messagesSent'] as const;

export function Totals({ metrics }: { metrics: Metrics }): ReactNode {
  const { checkedIn, registered, invited } = metrics;
  const { t } = useTranslation();

  return (
    <>
      <Card teal accessible>
        <Row wrap lineGap="none" style={styles.headline}>
          <Text preset="display" color="white">
            {t('metrics.number', { value: checkedIn })}
          </Text>
          <Text color="mist">{t('metrics.ofRegistered', { registered })}</Text>
        </Row>
        <Meter value={checkedIn} of={registered} color="coral" ground="lagoon" />
        {invited > 0 && (
          <Text preset="caption" color="mist">
            {t('metrics.invited', { count: invited })}
          </Text>
        )}
      </Card>
      <Row wrap gap="md">
        {SMALL_TOTALS.map((name) => (
          <Card key={name} accessible style={styles.small}>
            <Text preset="title" color="teal">
              {t('metrics.number', { value: metrics[name] })}
            </Text>
            <Text preset="caption" color="muted">
              {t(`metrics.${name}`)}
            </Text>
          </Card>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'baseline' },
  small: { flexGrow: 1, gap: 0 },
});
