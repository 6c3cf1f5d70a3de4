import { INVITE_CODE_LENGTH } from '@wellmet/contract/editions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { useEnterEdition } from '@/hooks/use-enter-edition';
import { useAppDispatch } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { editionsApi } from '@/store/api/editions';
import { keepEdition } from '@/store/saved/editions';
import { typography } from '@/styles/tokens';
import { JoiningTerms } from './joining-terms';

export function JoinSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const enterEdition = useEnterEdition();
  const [inviteCode, setInviteCode] = useState('');
  const [previewEdition, { data: preview }] = editionsApi.usePreviewEditionMutation();
  const [joinEdition] = editionsApi.useJoinEditionMutation();

  const finding = useTask(() => previewEdition({ inviteCode }).unwrap());
  const joining = useTask(async () => {
    const edition = await joinEdition({ inviteCode }).unwrap();
    dispatch(keepEdition(edition));
    onClose();
    enterEdition(edition.id);
  });

  if (preview) {
    const confirm = (
      <>
        <ErrorText message={joining.error} />
        <Button title={t('editions.join.confirm')} busy={joining.isRunning} onPress={joining.run} />
      </>
    );
    return (
      <Sheet title={t('editions.join.title')} onClose={onClose} footer={confirm}>
        <JoiningTerms edition={preview} />
      </Sheet>
    );
  }

  const isComplete = inviteCode.trim().length >= INVITE_CODE_LENGTH;
  const next = (
    <Button
      title={t('common.continue')}
      disabled={!isComplete}
      busy={finding.isRunning}
      onPress={finding.run}
    />
  );
  return (
    <Sheet title={t('editions.join.title')} onClose={onClose} footer={next}>
      <Field
        label={t('editions.inviteCode')}
        hint={t('editions.join.hint')}
        error={finding.error}
        value={inviteCode}
        onChangeText={setInviteCode}
        onSubmitEditing={() => isComplete && finding.run()}
        maxLength={INVITE_CODE_LENGTH * 3}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        style={typography.code}
      />
    </Sheet>
  );
}
