import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoomList } from '@/components/map/room-list';
import { ZoomableMap } from '@/components/map/zoomable-map';
import { PageHeader } from '@/components/shell/page-header';
import { Screen } from '@/components/shell/screen';
import { FooterBar } from '@/components/ui/footer-bar';
import { Notice } from '@/components/ui/notice';
import { PillSwitch } from '@/components/ui/pill-switch';
import { Text } from '@/components/ui/text';
import { useAppSelector } from '@/hooks/use-store';
import { savedAgenda } from '@/store/saved/agenda';

const VIEWS = ['plan', 'rooms'] as const;

export function MapScreen({ route }: StaticScreenProps<{ roomId?: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { map, rooms = [] } = useAppSelector(savedAgenda.select) ?? {};
  const [view, setView] = useState<(typeof VIEWS)[number]>('plan');
  const openRoom = (roomId: string): void => navigation.navigate('Room', { roomId });

  return (
    <Screen title={t('map.title')}>
      <PageHeader>
        {map && rooms.length > 0 && (
          <PillSwitch
            options={VIEWS.map((value) => ({ value, title: t(`map.views.${value}`) }))}
            value={view}
            onPress={setView}
          />
        )}
        {!map && rooms.length > 0 && <Notice icon="map-outline" text={t('map.noneText')} />}
      </PageHeader>
      {map && view === 'plan' ? (
        <>
          <ZoomableMap
            map={map}
            rooms={rooms}
            chosenRoomId={route.params.roomId}
            onPressPin={openRoom}
          />
          <FooterBar>
            <Text preset="caption" color="muted" centered>
              {t('map.hint')}
            </Text>
          </FooterBar>
        </>
      ) : (
        <RoomList onPress={openRoom} />
      )}
    </Screen>
  );
}
