import { MAX_REQUEST_NOTE_LENGTH } from '@wellmet/contract/connections';
import type { Person } from '@wellmet/contract/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteSheet } from '@/components/forms/note-sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { shortNameOf } from '@/locales/phrases';
import { selectOpenEditionId } from '@/store/choices';
import { sendRequest } from '@/store/writes/connections';
import { RequestDisclosure } from './request-disclosure';

interface Props {
  person: Person;
  onClose: () => void;
}

export function ConnectSheet({ person, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectOpenEditionId);
  if (!editionId) return null;

  return (
    <NoteSheet
      title={t('connections.connectWith', { name: shortNameOf(person) })}
      noteLabel={t('connections.note')}
      noteLimit={MAX_REQUEST_NOTE_LENGTH}
      confirmTitle={t('connections.send')}
      onConfirm={(note) => dispatch(sendRequest.queue({ editionId, person, note }))}
      onClose={onClose}
    >
      <RequestDisclosure />
    </NoteSheet>
  );
}
