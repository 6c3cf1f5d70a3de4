import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WaitingEdit } from '@/components/edition-editor/waiting-edit';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useAppSelector } from '@/hooks/use-store';
import { savedAgenda } from '@/store/saved/agenda';
import { sessionWrites } from '@/store/writes/agenda';

/** Opens a restricted session's list, as soon as the server has the session. */
export function AccessListLink({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnServer = useAppSelector(savedAgenda.select)?.sessions.some(
    ({ id }) => id === sessionId,
  );

  return (
    <RowCard>
      <ListRow
        icon="lock-closed-outline"
        title={t('manage.sessions.accessList')}
        detail={t('manage.sessions.accessListHint')}
        onPress={isOnServer ? () => navigation.navigate('AccessList', { sessionId }) : undefined}
      >
        <WaitingEdit writes={sessionWrites} id={sessionId} />
      </ListRow>
    </RowCard>
  );
}
