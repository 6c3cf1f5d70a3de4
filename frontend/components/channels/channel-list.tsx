import type { Channel } from '@wellmet/contract/channels';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { timeOrDayOf } from '@/components/chat/wording';
import { List } from '@/components/shell/list';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { CardSlice } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { EmptyState } from '@/components/ui/states';
import { useCalendar } from '@/hooks/use-calendar';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { selectHistories } from '@/store/chat/slice';
import { savedThreads } from '@/store/saved/threads';
import { lastMessageOf, selectChannels } from '@/store/selectors/inbox';
import { editChannel, setJoined } from '@/store/writes/channels';
import { spacing } from '@/styles/tokens';
import { ChannelAvatar } from './channel-avatar';

interface Props {
  header: ReactElement;
  onOpen: (channel: Channel) => void;
  /** The control at the end of each row. */
  renderAction: (channel: Channel) => ReactNode;
}

/** The open edition's channels. */
export function ChannelList({ header, onOpen, renderAction }: Props): ReactNode {
  const { t } = useTranslation();
  const source = useSavedCopy(savedThreads);
  const channels = useAppSelector(selectChannels);
  const histories = useAppSelector(selectHistories);
  const edits = useAppSelector(editChannel.selectWaiting);
  const joins = useAppSelector(setJoined.selectWaiting);
  const waitingIds = [...edits, ...joins].map(({ id }) => id);
  const calendar = useCalendar(useOpenEdition().timezone);

  function activityOf(channel: Channel): string {
    if (channel.archived) return t('channels.archived');
    const last = lastMessageOf(channel, histories[channel.id]);
    if (!last) return t('chat.noMessages');
    return t('channels.lastPost', { when: timeOrDayOf(last.sentAt, calendar) });
  }

  return (
    <List
      source={source}
      data={channels}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item: channel, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === channels.length - 1}>
          <Row>
            <Column fill>
              <ListRow
                leading={<ChannelAvatar archived={channel.archived} />}
                title={channel.name}
                detail={activityOf(channel)}
                trailing={null}
                onPress={() => onOpen(channel)}
              >
                {waitingIds.includes(channel.id) && <WaitingTag />}
              </ListRow>
            </Column>
            {renderAction(channel)}
          </Row>
        </CardSlice>
      )}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('channels.empty')}
          text={t('channels.emptyText')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
});
