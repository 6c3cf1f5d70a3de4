import type { ImportKind, ImportReport } from '@wellmet/contract/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { joinFacts } from '@/locales/phrases';

interface Props {
  kind: ImportKind;
  stage: 'preview' | 'result';
  report: ImportReport;
  icon: IconName;
  title: string;
}

export function SummaryCard({ kind, stage, report, icon, title }: Props): ReactNode {
  const { t } = useTranslation();
  const { added, updated, unchanged, skipped } = report;
  const headline = added === 0 && updated > 0 ? 'updated' : 'added';
  const facts = joinFacts(
    headline === 'added' && updated > 0 && t(`imports.${stage}.updated`, { count: updated }),
    unchanged > 0 && t(`imports.${kind}.unchanged`, { count: unchanged }),
    skipped.length > 0 && t(`imports.${stage}.skipped`, { count: skipped.length }),
  );

  return (
    <Card teal accessible>
      <Row>
        <Icon name={icon} color="coral" />
        <Text preset="bodyStrong" color="white" numberOfLines={2}>
          {title}
        </Text>
      </Row>
      <Row wrap lineGap="none">
        <Text preset="display" color="white">
          {t('imports.number', { count: report[headline] })}
        </Text>
        <Text color="mist">
          {t(`imports.${kind}.${stage}.${headline}`, { count: report[headline] })}
        </Text>
      </Row>
      {facts !== '' && (
        <Text preset="caption" color="mist">
          {facts}
        </Text>
      )}
    </Card>
  );
}
