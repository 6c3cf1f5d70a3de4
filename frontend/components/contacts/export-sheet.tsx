import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { ErrorText } from '@/components/ui/error-text';
import { useServices } from '@/hooks/use-services';
import { useTask } from '@/hooks/use-task';
import { formatDateRange } from '@/locales/dates';
import { joinFacts } from '@/locales/phrases';
import type { ContactGroup } from '@/store/selectors/contact-groups';
import { csvFile, vCardFile } from './contact-files';

const EVERYONE = 'everyone';

interface Props {
  groups: ContactGroup[];
  onClose: () => void;
}

export function ExportSheet({ groups, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const [chosen, setChosen] = useState(EVERYONE);

  const everyone = groups.flatMap(({ contacts }) => contacts);
  const group = groups.find(({ edition }) => edition.id === chosen);
  const title = t('contacts.export.fileTitle', {
    name: group?.edition.name ?? t('common.appName'),
  });

  const sharing = useTask(async (makeFile: typeof csvFile) => {
    await files.shareFile(makeFile(title, group?.contacts ?? everyone));
    onClose();
  });

  const choices = [
    {
      value: EVERYONE,
      title: t('contacts.export.everyone'),
      detail: t('contacts.count', { count: everyone.length }),
    },
    ...groups.map(({ edition, contacts }) => ({
      value: edition.id,
      title: edition.name,
      detail: joinFacts(t('contacts.count', { count: contacts.length }), formatDateRange(edition)),
    })),
  ];

  const formats = (
    <>
      <ErrorText message={sharing.error} />
      <Button
        icon="id-card-outline"
        title={t('contacts.export.vCards')}
        onPress={() => sharing.run(vCardFile)}
      />
      <Button
        variant="secondary"
        icon="grid-outline"
        title={t('contacts.export.csv')}
        onPress={() => sharing.run(csvFile)}
      />
    </>
  );

  return (
    <ChoiceSheet
      title={t('contacts.export.title')}
      choices={choices}
      chosen={[chosen]}
      onPress={setChosen}
      onClose={onClose}
      footer={formats}
    />
  );
}
