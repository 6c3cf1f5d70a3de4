import { useNavigation } from '@react-navigation/native';
import type { Room } from '@wellmet/contract/agenda';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapPreview } from '@/components/map/map-preview';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/text';

export function SessionRoom({ room }: { room: Room }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roomId = room.id;

  return (
    <>
      <SectionLabel>{t('agenda.session.room')}</SectionLabel>
      <MapPreview room={room} onPress={() => navigation.navigate('Map', { roomId })} />
      <RowCard>
        <ListRow
          icon="location-outline"
          title={room.name}
          detail={t('map.roomSessions')}
          onPress={() => navigation.navigate('Room', { roomId })}
        />
      </RowCard>
    </>
  );
}
