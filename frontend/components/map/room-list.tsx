import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/shell/list';
import { CardSlice } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { EmptyState } from '@/components/ui/states';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { savedAgenda } from '@/store/saved/agenda';
import { countSessions } from '@/store/selectors/timetable';

export function RoomList({ onPress }: { onPress: (roomId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const source = useSavedCopy(savedAgenda);
  const { rooms = [], sessions = [] } = source.data ?? {};

  return (
    <List
      source={source}
      data={rooms}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, name }, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === rooms.length - 1}>
          <ListRow
            icon="location-outline"
            title={name}
            detail={t('map.sessions', { count: countSessions(sessions, 'roomId', id) })}
            onPress={() => onPress(id)}
          />
        </CardSlice>
      )}
      empty={<EmptyState icon="map-outline" title={t('map.none')} text={t('map.noneText')} />}
    />
  );
}
