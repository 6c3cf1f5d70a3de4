import type { ImportKind, ImportReport } from '@wellmet/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { EmptyState } from '@/components/ui/states';
import { colors } from '@/styles/tokens';

export function ProgressStep({
  kind,
  report,
}: {
  kind: ImportKind;
  report: ImportReport;
}): ReactNode {
  const { t } = useTranslation();
  const title = t(`imports.${kind}.importing`, { count: report.added + report.updated });
  return (
    <ScrollScreen title={t(`imports.${kind}.title`)}>
      <EmptyState icon="cloud-upload-outline" title={title} text={t('imports.allOrNothing')} />
      <ActivityIndicator size="large" color={colors.teal} aria-label={title} />
    </ScrollScreen>
  );
}
