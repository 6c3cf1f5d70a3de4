import { useNavigation } from '@react-navigation/native';
import type { Channel } from '@wellmet/contract/channels';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { Button, IconButton } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppSelector } from '@/hooks/use-store';
import { createChannel } from '@/store/writes/channels';
import { ChannelAvatar } from './channel-avatar';
import { ChannelList } from './channel-list';
import { EditChannelSheet, NewChannelSheet } from './channel-sheets';

/** The organizer's view of the channels, inside Manage. */
export function ChannelsPane(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editionId = useOpenEdition().id;
  const unsent = useAppSelector(createChannel.selectWaiting).filter(
    (channel) => channel.editionId === editionId,
  );
  const [isCreating, setIsCreating] = useState(false);
  const [edited, setEdited] = useState<Channel>();

  const header = (
    <Column gap="md">
      <Button icon="add" title={t('channels.new')} onPress={() => setIsCreating(true)} />
      <Text preset="caption" color="muted">
        {t('channels.manageIntro')}
      </Text>
      {unsent.map(({ id, name }) => (
        <RowCard key={id}>
          <ListRow leading={<ChannelAvatar />} title={name}>
            <WaitingTag />
          </ListRow>
        </RowCard>
      ))}
    </Column>
  );

  return (
    <>
      <ChannelList
        header={header}
        onOpen={({ id, name }) => navigation.navigate('ChannelPosts', { id, editionId, name })}
        renderAction={(channel) => (
          <IconButton
            icon="create-outline"
            label={t('channels.editLabel', { name: channel.name })}
            onPress={() => setEdited(channel)}
          />
        )}
      />
      {isCreating && <NewChannelSheet onClose={() => setIsCreating(false)} />}
      {edited && <EditChannelSheet channel={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
