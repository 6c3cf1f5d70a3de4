import type { Person } from '@wellmet/contract/people';
import { MAX_HIDE_NOTE_LENGTH } from '@wellmet/contract/suggestions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteSheet } from '@/components/forms/note-sheet';
import { Text } from '@/components/ui/text';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { shortNameOf } from '@/locales/phrases';
import { selectOpenEditionId } from '@/store/choices';
import { showToast } from '@/store/toast';
import { setHidden } from '@/store/writes/suggestions';

interface Props {
  person: Person;
  onHidden?: () => void;
  onClose: () => void;
}

export function HideSheet({ person, onHidden, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectOpenEditionId);
  const name = shortNameOf(person);

  function hide(note: string): void {
    if (!editionId) return;
    const undo = setHidden.queue({ editionId, person, note: '', isHidden: false });
    dispatch(setHidden.queue({ editionId, person, note, isHidden: true }));
    dispatch(showToast({ message: t('people.hide.done', { name }), undo }));
    onHidden?.();
  }

  return (
    <NoteSheet
      title={t('people.hide.question', { name })}
      noteLabel={t('people.hide.note')}
      noteLimit={MAX_HIDE_NOTE_LENGTH}
      confirmTitle={t('people.hide.action')}
      onConfirm={hide}
      onClose={onClose}
    >
      <Text color="muted">{t('people.hide.text', { name })}</Text>
    </NoteSheet>
  );
}
