import { MAX_ROOM_NAME_LENGTH, type Room } from '@wellmet/contract/agenda';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { blankRoom } from '@/components/edition-editor/blanks';
import { NameSheet } from '@/components/edition-editor/name-sheet';
import { ChoiceField } from '@/components/forms/choice-field';
import { LinkButton } from '@/components/ui/button';
import { PickerField } from '@/components/ui/field';
import { useItemWrites } from '@/hooks/use-item-writes';
import { useAppSelector } from '@/hooks/use-store';
import { selectEditedRooms } from '@/store/selectors/manage';
import { roomWrites } from '@/store/writes/agenda';
import type { SessionControl } from './session-draft';

/** Chooses a session's room, or adds one on the spot. */
export function RoomField({ control }: { control: SessionControl }): ReactNode {
  const { t } = useTranslation();
  const rooms = useAppSelector(selectEditedRooms);
  const { save } = useItemWrites(roomWrites);
  const { field, fieldState } = useController({ control, name: 'roomId' });
  const [newRoom, setNewRoom] = useState<Room>();
  const startAdding = (): void => setNewRoom(blankRoom());

  function add(room: Room): void {
    save(room);
    field.onChange(room.id);
  }

  const labelled = {
    label: t('manage.sessions.room'),
    icon: 'location-outline',
    error: fieldState.error && t('manage.sessions.chooseRoom'),
  } as const;

  return (
    <View>
      {rooms.length > 0 ? (
        <>
          <ChoiceField
            {...labelled}
            choices={rooms.map(({ id, name }) => ({ value: id, title: name }))}
            value={field.value}
            onChange={field.onChange}
          />
          <LinkButton title={t('manage.rooms.add')} onPress={startAdding} />
        </>
      ) : (
        <PickerField {...labelled} onPress={startAdding} />
      )}
      {newRoom && (
        <NameSheet
          title={t('manage.rooms.add')}
          item={newRoom}
          siblings={rooms}
          maxLength={MAX_ROOM_NAME_LENGTH}
          onSave={add}
          onClose={() => setNewRoom(undefined)}
        />
      )}
    </View>
  );
}
