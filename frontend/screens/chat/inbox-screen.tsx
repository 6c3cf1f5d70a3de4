import { useNavigation } from '@react-navigation/native';
import type { ConnectionRequest } from '@wellmet/contract/connections';
import { filterBySearch } from '@wellmet/contract/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConversationRow } from '@/components/chat/conversation-row';
import { titleOf } from '@/components/chat/wording';
import { RequestCard } from '@/components/connections/request-card';
import { List } from '@/components/shell/list';
import { PageHeader } from '@/components/shell/page-header';
import { LinkButton } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/states';
import { SectionLabel } from '@/components/ui/text';
import { useCalendar } from '@/hooks/use-calendar';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { savedRequests } from '@/store/saved/connections';
import { savedThreads } from '@/store/saved/threads';
import { selectIncomingRequests } from '@/store/selectors/connections';
import { selectConversations, type Conversation } from '@/store/selectors/inbox';
import { sizes, spacing } from '@/styles/tokens';

const MOST_WITHOUT_SEARCH = 15;

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threadSource = useSavedCopy(savedThreads);
  const requestSource = useSavedCopy(savedRequests);
  const allRequests = useAppSelector(selectIncomingRequests);
  const allConversations = useAppSelector(selectConversations);
  const calendar = useCalendar(useOpenEdition().timezone);
  const [query, setQuery] = useState('');
  const [showsAllRequests, setShowsAllRequests] = useState(false);

  const conversations = filterBySearch(allConversations, query, ({ thread }) => titleOf(thread));
  const requests = filterBySearch(allRequests, query, ({ person }) => person.name);
  // A request's card is tall, and a few of them would push every conversation out of sight.
  const shownRequests = showsAllRequests ? requests : requests.slice(0, 1);
  const refresh = (): Promise<unknown> =>
    Promise.all([threadSource.refresh(), requestSource.refresh()]);

  function renderRequest(request: ConnectionRequest): ReactElement {
    return (
      <Column style={styles.request}>
        {request === requests[0] && (
          <Row spread style={styles.heading}>
            <SectionLabel>{t('chat.requests')}</SectionLabel>
            {requests.length > 1 && (
              <LinkButton
                title={t(showsAllRequests ? 'chat.showLatest' : 'chat.showAll', {
                  count: requests.length,
                })}
                onPress={() => setShowsAllRequests(!showsAllRequests)}
              />
            )}
          </Row>
        )}
        <RequestCard request={request} />
      </Column>
    );
  }

  function renderConversation(conversation: Conversation): ReactElement {
    const isFirst = conversation === conversations[0];
    return (
      <>
        {isFirst && requests.length > 0 && (
          <Row style={styles.heading}>
            <SectionLabel>{t('chat.conversations')}</SectionLabel>
          </Row>
        )}
        <CardSlice isFirst={isFirst} isLast={conversation === conversations.at(-1)}>
          <ConversationRow {...conversation} calendar={calendar} />
        </CardSlice>
      </>
    );
  }

  return (
    <>
      <PageHeader
        title={t('shell.tabs.Inbox')}
        actions={
          <Chip
            icon="compass-outline"
            title={t('channels.title')}
            onPress={() => navigation.navigate('Channels')}
          />
        }
      >
        {(allConversations.length > MOST_WITHOUT_SEARCH || query !== '') && (
          <SearchField placeholder={t('chat.search')} value={query} onChangeText={setQuery} />
        )}
      </PageHeader>
      <List
        source={{ ...threadSource, refresh }}
        topKey={query}
        data={[...shownRequests, ...conversations]}
        keyExtractor={(item) => ('thread' in item ? item.thread.id : item.id)}
        getItemType={(item) => ('thread' in item ? 'conversation' : 'request')}
        renderItem={({ item }) =>
          'thread' in item ? renderConversation(item) : renderRequest(item)
        }
        empty={<EmptyInbox query={query} />}
      />
    </>
  );
}

function EmptyInbox({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (query !== '') return <EmptyState icon="search" title={t('common.noMatch', { query })} />;
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('chat.empty')}
      text={t('chat.emptyText')}
      action={{
        title: t('contacts.findPeople'),
        onPress: () => navigation.navigate('Home', { screen: 'People' }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  request: { paddingBottom: spacing.sm },
  heading: { minHeight: sizes.chip },
});
