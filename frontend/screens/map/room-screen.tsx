import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AgendaRow } from '@/components/agenda/agenda-row';
import { SessionList } from '@/components/agenda/session-list';
import { PageHeader } from '@/components/shell/page-header';
import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/states';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { savedAgenda } from '@/store/saved/agenda';
import { selectTimetable } from '@/store/selectors/agenda';

export function RoomScreen({ route }: StaticScreenProps<{ roomId: string }>): ReactNode {
  const { t } = useTranslation();
  const { roomId } = route.params;
  const source = useSavedCopy(savedAgenda);
  const { slots } = useAppSelector(selectTimetable);

  return (
    <Screen title={t('agenda.session.room')}>
      <PageHeader title={source.data?.rooms.find(({ id }) => id === roomId)?.name} />
      <SessionList
        source={source}
        slots={slots.filter(({ session }) => session.roomId === roomId)}
        SlotRow={AgendaRow}
        empty={<EmptyState icon="calendar-outline" title={t('map.roomEmpty')} />}
      />
    </Screen>
  );
}
