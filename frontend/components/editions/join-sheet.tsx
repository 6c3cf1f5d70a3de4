import { INVITE_CODE_LENGTH } from '@wellmet/contract/editions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { useTask } from '@/hooks/use-task';
import { editionsApi } from '@/store/api/editions';
import { typography } from '@/styles/tokens';
import { TermsSheet } from './terms-sheet';

export function JoinSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [inviteCode, setInviteCode] = useState('');
  const [previewEdition, { data: preview }] = editionsApi.usePreviewEditionMutation();
  const [joinEdition] = editionsApi.useJoinEditionMutation();

  const finding = useTask(() => previewEdition({ inviteCode }).unwrap());

  if (preview) {
    return (
      <TermsSheet
        edition={preview}
        join={() => joinEdition({ inviteCode }).unwrap()}
        onClose={onClose}
      />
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
