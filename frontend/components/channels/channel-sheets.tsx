import { zodResolver } from '@hookform/resolvers/zod';
import {
  channelDetails,
  MAX_CHANNEL_NAME_LENGTH,
  type Channel,
  type ChannelChanges,
} from '@wellmet/contract/channels';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/forms/form-field';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectChannels } from '@/store/selectors/inbox';
import { createChannel, editChannel } from '@/store/writes/channels';

interface NameSheetProps {
  title: string;
  channel: Pick<Channel, 'id' | 'name'>;
  confirmTitle: string;
  onConfirm: (name: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

function NameSheet(props: NameSheetProps): ReactNode {
  const { title, channel, confirmTitle, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  const takenNames = useAppSelector(selectChannels)
    .filter(({ id }) => id !== channel.id)
    .map(({ name }) => name.toLowerCase());
  const withFreeName = channelDetails.refine(
    ({ name }) => !takenNames.includes(name.toLowerCase()),
    { path: ['name'], error: t('channels.nameTaken') },
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(withFreeName),
    defaultValues: { name: channel.name },
  });
  const { isDirty } = useFormState({ control });

  const submit = handleSubmit(({ name }) => {
    onClose();
    if (name !== channel.name) onConfirm(name);
  });

  return (
    <Sheet
      title={title}
      hasEdits={isDirty}
      onClose={onClose}
      footer={<Button title={confirmTitle} onPress={submit} />}
    >
      <FormField
        control={control}
        name="name"
        label={t('channels.name')}
        placeholder={t('channels.namePlaceholder')}
        limit={MAX_CHANNEL_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      {/* Another action would close the sheet, and lose the name that is being typed. */}
      {!isDirty && children}
    </Sheet>
  );
}

export function NewChannelSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editionId = useOpenEdition().id;
  const [id] = useState(() => randomUUID());

  return (
    <NameSheet
      title={t('channels.new')}
      channel={{ id, name: '' }}
      confirmTitle={t('channels.create')}
      onConfirm={(name) => dispatch(createChannel.queue({ id, editionId, name }))}
      onClose={onClose}
    />
  );
}

export function EditChannelSheet(props: { channel: Channel; onClose: () => void }): ReactNode {
  const { channel, onClose } = props;
  const { id, editionId, name, archived } = channel;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function edit(changes: ChannelChanges): void {
    dispatch(editChannel.queue({ id, editionId, name, changes }));
    onClose();
  }

  return (
    <NameSheet
      title={t('channels.edit')}
      channel={channel}
      confirmTitle={t('common.save')}
      onConfirm={(newName) => edit({ name: newName })}
      onClose={onClose}
    >
      <RowCard>
        <ListRow
          icon={archived ? 'arrow-undo-outline' : 'archive-outline'}
          title={t(archived ? 'channels.restore' : 'channels.archive')}
          detail={t(archived ? 'channels.restoreDetail' : 'channels.archiveDetail')}
          trailing={null}
          onPress={() => edit({ archived: !archived })}
        />
      </RowCard>
    </NameSheet>
  );
}
