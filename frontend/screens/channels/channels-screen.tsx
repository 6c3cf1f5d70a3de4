import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChannelList } from '@/components/channels/channel-list';
import { JoinChip } from '@/components/channels/join-chip';
import { Screen } from '@/components/shell/screen';
import { Text } from '@/components/ui/text';

export function ChannelsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('channels.title')}>
      <ChannelList
        header={<Text color="muted">{t('channels.intro')}</Text>}
        onOpen={({ threadId }) => navigation.navigate('Thread', { threadId })}
        renderAction={(channel) => <JoinChip channel={channel} />}
      />
    </Screen>
  );
}
