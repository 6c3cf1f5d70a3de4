import { EXPORT_KINDS, type ExportKind } from '@wellmet/contract/exports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ErrorText } from '@/components/ui/error-text';
import type { IconName } from '@/components/ui/icon';
import { ChoiceRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { exportsApi } from '@/store/api/exports';
import { through } from '@/store/api/through';
import { exportFile } from './export-file';

const ICONS: Record<ExportKind, IconName> = {
  attendees: 'people-outline',
  attendance: 'bar-chart-outline',
  'session-check-ins': 'list-outline',
};

function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const edition = useOpenEdition();
  const [chosen, setChosen] = useState<ExportKind>('attendees');

  const sharing = useTask(async () => {
    const wanted = { editionId: edition.id, kind: chosen };
    const { items } = await dispatch(through(exportsApi.endpoints.exportRows)(wanted));
    await files.shareFile(exportFile(chosen, edition, items));
    onClose();
  });

  const footer = (
    <>
      <ErrorText message={sharing.error} />
      <Button
        icon="share-outline"
        title={t('imports.export.share')}
        busy={sharing.isRunning}
        onPress={sharing.run}
      />
    </>
  );

  return (
    <Sheet title={t('imports.export.title')} onClose={onClose} footer={footer}>
      <RowCard>
        {EXPORT_KINDS.map((kind) => (
          <ChoiceRow
            key={kind}
            icon={ICONS[kind]}
            title={t(`imports.export.${kind}.title`)}
            detail={t(`imports.export.${kind}.detail`)}
            isChosen={kind === chosen}
            onPress={() => setChosen(kind)}
          />
        ))}
      </RowCard>
      <Text preset="caption" color="muted">
        {t('imports.export.note')}
      </Text>
    </Sheet>
  );
}

export function ExportChip(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon="share-outline"
        title={t('imports.export.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
