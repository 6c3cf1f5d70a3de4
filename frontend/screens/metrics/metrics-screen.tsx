import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExportChip } from '@/components/exports/export-chip';
import { AttendanceRow } from '@/components/metrics/attendance-row';
import { PerHourCard } from '@/components/metrics/per-hour-card';
import { Totals } from '@/components/metrics/totals';
import { List } from '@/components/shell/list';
import { PageHeader } from '@/components/shell/page-header';
import { CardSlice } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/text';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useRefetchOnArrivals } from '@/hooks/use-refetch-on-arrivals';
import { asFailure } from '@/store/api/failure';
import { metricsApi } from '@/store/api/metrics';
import { spacing } from '@/styles/tokens';

export function MetricsScreen(): ReactNode {
  const { t } = useTranslation();
  const editionId = useOpenEdition().id;
  const { data: metrics, error, refetch } = metricsApi.useMetricsQuery(editionId);
  useRefetchOnArrivals(refetch);

  // Most sessions have nobody scanning at the door, so those that do come first.
  const all = metrics?.sessions ?? [];
  const sessions = [
    ...all.filter(({ attended }) => attended > 0),
    ...all.filter(({ attended }) => attended === 0),
  ];

  const summary = metrics && (
    <Column gap="md" style={styles.summary}>
      <Totals metrics={metrics} />
      <PerHourCard counts={metrics.checkInsPerHour} />
      <SectionLabel>{t('metrics.sessions.title')}</SectionLabel>
    </Column>
  );

  return (
    <>
      <PageHeader title={t('shell.tabs.Metrics')} actions={<ExportChip />} />
      <List
        source={{
          isLoaded: metrics !== undefined,
          failure: error && asFailure(error),
          refresh: refetch,
        }}
        data={sessions}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === sessions.length - 1}>
            <AttendanceRow session={item} registered={metrics?.registered ?? 0} />
          </CardSlice>
        )}
        ListHeaderComponent={summary}
        empty={<Notice icon="calendar-outline" text={t('metrics.sessions.empty')} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.sm },
});
