import type { Report, ReportAction } from '@wellmet/contract/reports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionSheet } from '@/components/reports/decision-sheet';
import { ReportCard } from '@/components/reports/report-card';
import { List } from '@/components/shell/list';
import { PageHeader } from '@/components/shell/page-header';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useCalendar } from '@/hooks/use-calendar';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useReports } from '@/hooks/use-reports';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const reports = useReports();
  const calendar = useCalendar(useOpenEdition().timezone);
  const [decision, setDecision] = useState<{ report: Report; action: ReportAction }>();

  return (
    <Screen title={t('reports.title')}>
      <PageHeader>
        <Text color="muted">{t('reports.intro')}</Text>
      </PageHeader>
      <List
        spaced
        source={reports}
        data={reports.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item: report }) => (
          <ReportCard
            report={report}
            calendar={calendar}
            onAction={(action) => setDecision({ report, action })}
          />
        )}
        empty={
          <EmptyState
            icon="flag-outline"
            title={t('reports.empty')}
            text={t('reports.emptyText')}
          />
        }
      />
      {decision && <DecisionSheet {...decision} onClose={() => setDecision(undefined)} />}
    </Screen>
  );
}
