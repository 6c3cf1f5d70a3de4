import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/edition-editor/delete-button';
import { MapUploadButton } from '@/components/edition-editor/map-upload-button';
import { ZoomableMap } from '@/components/map/zoomable-map';
import { NotLoaded } from '@/components/shell/not-loaded';
import { Screen } from '@/components/shell/screen';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { Button } from '@/components/ui/button';
import { FooterBar } from '@/components/ui/footer-bar';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { savedAgenda } from '@/store/saved/agenda';
import { selectEditedRooms } from '@/store/selectors/manage';
import { removeMap } from '@/store/writes/edition-editor';

export function EditMapScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const editionId = useOpenEdition().id;
  const source = useSavedCopy(savedAgenda);
  const rooms = useAppSelector(selectEditedRooms);
  const isRemoving = useAppSelector(removeMap.selectWaiting).some(
    (input) => input.editionId === editionId,
  );
  const map = source.data?.map;
  const title = t('manage.map.title');

  if (!map) {
    return (
      <ScrollScreen
        title={title}
        footer={source.isLoaded && <MapUploadButton title={t('manage.map.choose')} />}
      >
        {source.isLoaded ? (
          <EmptyState icon="map-outline" title={t('map.none')} text={t('manage.map.emptyText')} />
        ) : (
          <NotLoaded source={source} />
        )}
      </ScrollScreen>
    );
  }

  function editRoom(roomId: string): void {
    navigation.navigate('RoomEditor', { room: rooms.find(({ id }) => id === roomId) });
  }

  const bin = !isRemoving && (
    <DeleteButton
      title={t('manage.map.remove')}
      name={title}
      text={t('manage.map.removeText')}
      onDelete={() => dispatch(removeMap.queue({ editionId }))}
    />
  );
  const needsPins = rooms.length === 0 || rooms.some(({ mapX }) => mapX === null);

  return (
    <Screen title={title} actions={bin}>
      <ZoomableMap key={map.url} map={map} rooms={rooms} onPressPin={editRoom} />
      <FooterBar>
        <Text preset="caption" color="muted" centered>
          {t('manage.map.hint')}
        </Text>
        {needsPins && (
          <Button
            icon="location-outline"
            title={t('manage.map.placePins')}
            onPress={() => navigation.navigate('EditRooms')}
          />
        )}
        {isRemoving ? (
          <WaitingTag />
        ) : (
          <MapUploadButton variant="secondary" title={t('manage.map.replace')} />
        )}
      </FooterBar>
    </Screen>
  );
}
