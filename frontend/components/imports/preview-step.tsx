import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shell/screen';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { FooterBar } from '@/components/ui/footer-bar';
import { Row } from '@/components/ui/layout';
import { LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { ImportFlow, Preview } from '@/hooks/use-import';
import { LayoutCard } from './layout-card';
import { ReportList } from './report-list';
import { SummaryCard } from './summary-card';

export function PreviewStep({ flow, preview }: { flow: ImportFlow; preview: Preview }): ReactNode {
  const { t } = useTranslation();
  const { kind } = flow;
  const { source, report } = preview;
  const hasChanges = report.added + report.updated > 0;

  if (flow.work === 'reading') {
    return (
      <ScrollScreen title={t(`imports.${kind}.title`)}>
        <LoadingState />
      </ScrollScreen>
    );
  }

  return (
    <Screen title={t(`imports.${kind}.title`)}>
      <ReportList stage="preview" report={report}>
        <SummaryCard
          kind={kind}
          stage="preview"
          report={report}
          icon={source.filename ? 'document-text' : 'clipboard'}
          title={source.filename ?? t('imports.paste.title')}
        />
        {report.layout && (
          <LayoutCard
            kind={kind}
            layout={report.layout}
            onCorrect={(correction) => flow.read({ ...source, ...correction })}
          />
        )}
      </ReportList>
      <FooterBar>
        <ErrorText message={flow.error} />
        {kind === 'attendees' && report.added > 0 && (
          <Text preset="caption" color="muted" centered>
            {t('imports.attendees.willMail', { count: report.added })}
          </Text>
        )}
        {!hasChanges && (
          <Text preset="caption" color="muted" centered>
            {t('imports.nothingNew')}
          </Text>
        )}
        <Row wrap>
          <Button
            grow
            variant="secondary"
            title={t(source.filename ? 'imports.otherFile' : 'imports.paste.edit')}
            onPress={source.filename ? flow.pickFile : flow.startOver}
          />
          <Button
            grow
            title={t('imports.confirm')}
            disabled={!hasChanges}
            onPress={() => flow.confirm(source)}
          />
        </Row>
      </FooterBar>
    </Screen>
  );
}
