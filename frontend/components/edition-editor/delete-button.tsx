import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/sheet';

export interface Deletion {
  /** The button's words, such as "Delete room". */
  title: string;
  name: string;
  /** What deleting does, or why it cannot be done. */
  text: string;
  disabled?: boolean;
  onDelete: () => void;
}

export function DeleteSheet({
  title,
  name,
  text,
  disabled,
  onDelete,
  onClose,
}: Deletion & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  function confirm(): void {
    onClose();
    onDelete();
  }

  return (
    <ConfirmSheet
      title={t('manage.deleteQuestion', { name })}
      text={text}
      confirm={{ title, disabled, onPress: confirm }}
      onClose={onClose}
    />
  );
}

/** The bin in an editor's top bar. It asks first. */
export function DeleteButton(deletion: Deletion): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        color="white"
        label={deletion.title}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <DeleteSheet {...deletion} onClose={() => setIsAsking(false)} />}
    </>
  );
}
