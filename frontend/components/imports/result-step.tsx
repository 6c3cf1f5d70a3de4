import { useNavigation } from '@react-navigation/native';
import type { ImportKind, ImportReport } from '@wellmet/contract/imports';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { FooterBar } from '@/components/ui/footer-bar';
import { Notice } from '@/components/ui/notice';
import { ReportList } from './report-list';
import { SummaryCard } from './summary-card';

export function ResultStep({
  kind,
  report,
}: {
  kind: ImportKind;
  report: ImportReport;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('imports.finished');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Screen title={t(`imports.${kind}.title`)}>
      <ReportList stage="result" report={report}>
        <SummaryCard
          kind={kind}
          stage="result"
          report={report}
          icon="checkmark-circle"
          title={title}
        />
        {report.added > 0 && (
          <Notice
            icon={kind === 'agenda' ? 'calendar-outline' : 'mail-outline'}
            text={t(`imports.${kind}.afterwards`)}
          />
        )}
      </ReportList>
      <FooterBar>
        <Button title={t('common.done')} onPress={navigation.goBack} />
      </FooterBar>
    </Screen>
  );
}
