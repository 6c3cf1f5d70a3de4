import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useAppDispatch } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { editionEditorApi } from '@/store/api/edition-editor';
import { keepEdition } from '@/store/saved/editions';

export function ReplaceCodeButton({ editionId }: { editionId: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [replaceInviteCode] = editionEditorApi.useReplaceInviteCodeMutation();
  const [isAsking, setIsAsking] = useState(false);

  const replacing = useTask(async () => {
    dispatch(keepEdition(await replaceInviteCode({ editionId }).unwrap()));
    setIsAsking(false);
  });

  return (
    <>
      <Button
        grow
        variant="secondary"
        icon="refresh"
        title={t('manage.inviteCode.replace')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('manage.inviteCode.question')}
          text={t('manage.inviteCode.text')}
          error={replacing.error}
          confirm={{
            title: t('manage.inviteCode.confirm'),
            busy: replacing.isRunning,
            onPress: replacing.run,
          }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
