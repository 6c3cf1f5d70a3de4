import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { MAX_ROOM_NAME_LENGTH, type Room } from '@wellmet/contract/agenda';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { blankRoom } from '@/components/edition-editor/blanks';
import { DeleteButton } from '@/components/edition-editor/delete-button';
import { MapUploadButton } from '@/components/edition-editor/map-upload-button';
import { ZoomableMap } from '@/components/map/zoomable-map';
import { DiscardQuestion } from '@/components/shell/discard-question';
import { PageHeader } from '@/components/shell/page-header';
import { Screen } from '@/components/shell/screen';
import { ScrollPage } from '@/components/shell/scroll-screen';
import { Button, LinkButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { FooterBar } from '@/components/ui/footer-bar';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useItemEditor } from '@/hooks/use-item-editor';
import { useNameDraft } from '@/hooks/use-name-draft';
import { useAppSelector } from '@/hooks/use-store';
import { savedAgenda } from '@/store/saved/agenda';
import { withItem } from '@/store/saved/lists';
import { selectEditedRooms, selectEditedSessions } from '@/store/selectors/manage';
import { countSessions } from '@/store/selectors/timetable';
import { roomWrites } from '@/store/writes/agenda';
import { sizes } from '@/styles/tokens';

/** Without a room it makes a new one. */
export function RoomEditorScreen({ route }: StaticScreenProps<{ room?: Room }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const map = useAppSelector(savedAgenda.select)?.map;
  const rooms = useAppSelector(selectEditedRooms);
  const before = route.params.room;
  const [opened] = useState(() => before ?? blankRoom());
  const [movedPin, setMovedPin] = useState<Pick<Room, 'mapX' | 'mapY'>>();
  const draft = useNameDraft(opened, rooms, MAX_ROOM_NAME_LENGTH);
  const editor = useItemEditor(roomWrites, before, draft.isEdited || movedPin !== undefined);
  const room = { ...opened, ...movedPin, name: draft.field.value };
  const sessionCount = countSessions(useAppSelector(selectEditedSessions), 'roomId', room.id);

  function movePin(pin: typeof movedPin): void {
    Keyboard.dismiss();
    setMovedPin(pin);
  }

  function save(name: string): void {
    editor.save({ ...room, name });
    navigation.goBack();
  }

  const bin = before && (
    <DeleteButton
      title={t('manage.rooms.delete')}
      name={before.name}
      text={t('manage.rooms.deleteText', { count: sessionCount })}
      disabled={sessionCount > 0}
      onDelete={() => editor.remove(before)}
    />
  );

  return (
    <Screen title={t(before ? 'manage.rooms.edit' : 'manage.rooms.add')} actions={bin}>
      <PageHeader>
        <Field {...draft.field} label={t('manage.name')} enterKeyHint="done" />
        {map && (
          <Row spread style={styles.hint}>
            <Text preset="caption" color="muted">
              {t(room.mapX === null ? 'manage.rooms.placePin' : 'manage.rooms.movePin')}
            </Text>
            {room.mapX !== null && (
              <LinkButton
                color="red"
                title={t('manage.rooms.removePin')}
                onPress={() => movePin({ mapX: null, mapY: null })}
              />
            )}
          </Row>
        )}
      </PageHeader>
      {map ? (
        <ZoomableMap
          map={map}
          rooms={withItem(rooms, room)}
          chosenRoomId={room.id}
          onTapSpot={movePin}
        />
      ) : (
        <ScrollPage>
          <Notice icon="map-outline" text={t('manage.rooms.needsMap')} />
          <MapUploadButton variant="secondary" title={t('manage.map.add')} />
        </ScrollPage>
      )}
      <FooterBar>
        <Button title={t('common.save')} onPress={() => draft.submit(save)} />
      </FooterBar>
      <DiscardQuestion guard={editor.guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // As tall as its button, so that the map does not jump when the first tap brings that up.
  hint: { minHeight: sizes.target },
});
