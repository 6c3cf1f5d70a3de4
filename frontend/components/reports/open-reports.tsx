import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useReports } from '@/hooks/use-reports';
import { colors, spacing } from '@/styles/tokens';

/** Tells organizers that reports are waiting. Draws nothing when there are none. */
export function OpenReports(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, hasMore } = useReports();

  if (items.length === 0) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Icon name="flag" size="lg" color="brick" />}
        title={t(hasMore ? 'reports.openAndMore' : 'reports.open', { count: items.length })}
        detail={t('reports.review')}
        onPress={() => navigation.navigate('Reports')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingVertical: 0, borderColor: colors.coral },
});
