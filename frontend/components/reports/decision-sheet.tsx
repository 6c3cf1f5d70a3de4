import type { Report, ReportAction } from '@wellmet/contract/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppDispatch } from '@/hooks/use-store';
import { shortNameOf } from '@/locales/phrases';
import { resolveReport } from '@/store/writes/reports';

interface Props {
  report: Report;
  action: ReportAction;
  onClose: () => void;
}

/** Each way of closing a report is final, so each asks first. */
export function DecisionSheet({ report, action, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editionId = useOpenEdition().id;
  const name = shortNameOf(report.reported);

  function resolve(): void {
    dispatch(resolveReport.queue({ editionId, reportId: report.id, action }));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t(`reports.actions.${action}.question`, { name })}
      text={t(`reports.actions.${action}.text`, { name })}
      confirm={{
        title: t(`reports.actions.${action}.title`),
        variant: action === 'dismiss' ? 'primary' : 'danger',
        onPress: resolve,
      }}
      onClose={onClose}
    />
  );
}
