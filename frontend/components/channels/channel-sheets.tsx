import {
  MAX_CHANNEL_NAME_LENGTH,
  type Channel,
  type ChannelChanges,
} from '@wellmet/contract/channels';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useNameDraft } from '@/hooks/use-name-draft';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectChannels } from '@/store/selectors/inbox';
import { createChannel, editChannel } from '@/store/writes/channels';

interface ChannelNameSheetProps {
  title: string;
  channel: Pick<Channel, 'id' | 'name'>;
  confirmTitle: string;
  onConfirm: (name: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

function ChannelNameSheet(props: ChannelNameSheetProps): ReactNode {
  const { title, channel, confirmTitle, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  const draft = useNameDraft(channel, useAppSelector(selectChannels), MAX_CHANNEL_NAME_LENGTH);

  function submit(): void {
    draft.submit((name) => {
      onClose();
      if (name !== channel.name) onConfirm(name);
    });
  }

  return (
    <Sheet
      title={title}
      hasEdits={draft.isEdited}
      onClose={onClose}
      footer={<Button title={confirmTitle} onPress={submit} />}
    >
      <Field
        {...draft.field}
        label={t('channels.name')}
        placeholder={t('channels.namePlaceholder')}
        limit={MAX_CHANNEL_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {/* Another action would close the sheet, and lose the name that is being typed. */}
      {!draft.isEdited && children}
    </Sheet>
  );
}

export function NewChannelSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editionId = useOpenEdition().id;
  const [id] = useState(() => randomUUID());

  return (
    <ChannelNameSheet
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
    <ChannelNameSheet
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
    </ChannelNameSheet>
  );
}
