import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorList } from '@/components/edition-editor/editor-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { joinFacts } from '@/locales/phrases';
import { savedAgenda } from '@/store/saved/agenda';
import { selectEditedRooms, selectEditedSessions } from '@/store/selectors/manage';
import { countSessions } from '@/store/selectors/timetable';
import { roomWrites } from '@/store/writes/agenda';

export function EditRoomsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useSavedCopy(savedAgenda);
  const rooms = useAppSelector(selectEditedRooms);
  const sessions = useAppSelector(selectEditedSessions);

  return (
    <EditorList
      title={t('manage.rooms.title')}
      source={source}
      items={rooms}
      writes={roomWrites}
      rowOf={(room) => ({
        icon: room.mapX === null ? 'location-outline' : 'location',
        detail: joinFacts(
          t('map.sessions', { count: countSessions(sessions, 'roomId', room.id) }),
          room.mapX === null && t('manage.rooms.noPin'),
        ),
        onPress: () => navigation.navigate('RoomEditor', { room }),
      })}
      empty={
        <EmptyState
          icon="location-outline"
          title={t('manage.rooms.empty')}
          text={t('manage.rooms.emptyText')}
        />
      }
    >
      <Button
        icon="add"
        title={t('manage.rooms.add')}
        onPress={() => navigation.navigate('RoomEditor', {})}
      />
    </EditorList>
  );
}
