import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestCard } from '@/components/connections/request-card';
import { List } from '@/components/shell/list';
import { PageHeader } from '@/components/shell/page-header';
import { EmptyState } from '@/components/ui/states';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { savedRequests } from '@/store/saved/connections';
import { selectIncomingRequests } from '@/store/selectors/connections';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useSavedCopy(savedRequests);
  const requests = useAppSelector(selectIncomingRequests);

  return (
    <>
      <PageHeader title={t('shell.tabs.Inbox')} />
      <List
        spaced
        source={source}
        data={requests}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RequestCard request={item} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('chat.empty')}
            text={t('chat.emptyText')}
            action={{
              title: t('contacts.findPeople'),
              onPress: () => navigation.navigate('Home', { screen: 'People' }),
            }}
          />
        }
      />
    </>
  );
}
