import type { Person } from '@wellmet/contract/people';
import { MAX_REPORT_NOTE_LENGTH } from '@wellmet/contract/reports';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteSheet } from '@/components/forms/note-sheet';
import { Text } from '@/components/ui/text';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { shortNameOf } from '@/locales/phrases';
import { reportsApi } from '@/store/api/reports';
import { selectOpenEditionId } from '@/store/choices';
import { selectIsOffline } from '@/store/reachability';
import { showToast } from '@/store/toast';
import { sendReport } from '@/store/writes/reports';

interface Props {
  person: Person;
  /** One of their messages. Without it, the report is about the person. */
  messageId?: string;
  onClose: () => void;
}

export function ReportSheet({ person, messageId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editionId = useAppSelector(selectOpenEditionId);
  const isOffline = useAppSelector(selectIsOffline);
  const { data: operator } = reportsApi.useOperatorQuery(undefined);
  const [id] = useState(() => randomUUID());
  const name = shortNameOf(person);

  function report(note: string): void {
    dispatch(sendReport.queue({ id, userId: person.id, messageId, editionId, note }));
    if (isOffline) dispatch(showToast({ message: t('reports.waiting') }));
  }

  return (
    <NoteSheet
      title={messageId ? t('reports.aboutMessage') : t('reports.aboutPerson', { name })}
      noteLabel={t('reports.note')}
      noteLimit={MAX_REPORT_NOTE_LENGTH}
      confirmTitle={t('reports.send')}
      onConfirm={report}
      onClose={onClose}
    >
      <Text>{t(messageId ? 'reports.messageText' : 'reports.personText', { name })}</Text>
      {operator && (
        <Text preset="caption" color="muted" selectable>
          {t('reports.operator', { email: operator.email })}
        </Text>
      )}
    </NoteSheet>
  );
}
