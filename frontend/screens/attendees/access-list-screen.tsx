import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessRow } from '@/components/attendees/access-row';
import { List } from '@/components/shell/list';
import { PageHeader } from '@/components/shell/page-header';
import { Screen } from '@/components/shell/screen';
import { CardSlice } from '@/components/ui/card';
import { SearchField } from '@/components/ui/field';
import { PillSwitch } from '@/components/ui/pill-switch';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { TopBarTitle } from '@/components/ui/top-bar';
import { useAttendees } from '@/hooks/use-attendees';
import { useDebounced } from '@/hooks/use-debounced';
import { useAppSelector } from '@/hooks/use-store';
import { savedAgenda } from '@/store/saved/agenda';
import { selectAllowedCount, selectRosterBase } from '@/store/selectors/check-in';

const VIEWS = ['everyone', 'listed'] as const;

export function AccessListScreen({ route }: StaticScreenProps<{ sessionId: string }>): ReactNode {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const session = useAppSelector(savedAgenda.select)?.sessions.find(({ id }) => id === sessionId);
  const count = useAppSelector(
    (state) => selectRosterBase(state) && selectAllowedCount(state, sessionId),
  );
  const [typed, setTyped] = useState('');
  const [view, setView] = useState<(typeof VIEWS)[number]>('everyone');
  const query = useDebounced(typed.trim());
  const allowedIn = view === 'listed' ? sessionId : undefined;
  const attendees = useAttendees({ q: query, filter: 'all', allowedIn });

  const showEveryone = { title: t('attendees.showAll'), onPress: () => setView('everyone') };
  return (
    <Screen title={<TopBarTitle title={t('attendees.access.title')} subtitle={session?.title} />}>
      <PageHeader>
        <SearchField placeholder={t('attendees.search')} value={typed} onChangeText={setTyped} />
        <PillSwitch
          options={VIEWS.map((value) => ({ value, title: t(`attendees.access.${value}`) }))}
          value={view}
          onPress={setView}
        />
        {count !== undefined && (
          <Text preset="caption" color="muted">
            {t('attendees.access.count', { count })}
          </Text>
        )}
      </PageHeader>
      <List
        source={attendees}
        data={attendees.items}
        topKey={`${view} ${query}`}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === attendees.items.length - 1}>
            <AccessRow attendee={item} sessionId={sessionId} />
          </CardSlice>
        )}
        empty={
          <EmptyState
            icon={query ? 'search' : 'lock-closed-outline'}
            title={query ? t('common.noMatch', { query }) : t('attendees.access.empty')}
            text={t(view === 'listed' ? 'attendees.access.emptyText' : 'attendees.emptyText')}
            action={view === 'listed' ? showEveryone : undefined}
          />
        }
      />
    </Screen>
  );
}
