import { useNavigation } from '@react-navigation/native';
import { ATTENDEE_FILTERS, type Attendee, type AttendeeFilter } from '@wellmet/contract/attendees';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddAttendeeSheet } from '@/components/attendees/add-attendee-sheet';
import { AttendeeRow } from '@/components/attendees/attendee-row';
import { AttendeeSheet } from '@/components/attendees/attendee-sheet';
import { WaitingInvitations } from '@/components/attendees/waiting-invitations';
import { OpenReports } from '@/components/reports/open-reports';
import { List } from '@/components/shell/list';
import { PageHeader } from '@/components/shell/page-header';
import { CardSlice } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/field';
import { EmptyState } from '@/components/ui/states';
import { useAttendees } from '@/hooks/use-attendees';
import { useDebounced } from '@/hooks/use-debounced';

export function AttendeesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<AttendeeFilter>('all');
  const [isAdding, setIsAdding] = useState(false);
  const [opened, setOpened] = useState<Attendee>();
  const query = useDebounced(typed.trim());
  const attendees = useAttendees({ q: query, filter });

  const actions = (
    <>
      <Chip
        title={t('attendees.import')}
        onPress={() => navigation.navigate('Import', { kind: 'attendees' })}
      />
      <Chip
        title={t('common.add')}
        aria-label={t('attendees.add.title')}
        onPress={() => setIsAdding(true)}
      />
    </>
  );
  const nobody = (
    <EmptyState
      icon={query ? 'search' : 'people-outline'}
      title={query ? t('common.noMatch', { query }) : t(`attendees.empty.${filter}`)}
      text={t(filter === 'all' ? 'attendees.emptyText' : 'attendees.emptyFilterText')}
      action={
        filter === 'all'
          ? { title: t('attendees.add.title'), onPress: () => setIsAdding(true) }
          : { title: t('attendees.showAll'), onPress: () => setFilter('all') }
      }
    />
  );

  return (
    <>
      <PageHeader title={t('shell.tabs.Attendees')} actions={actions}>
        <SearchField placeholder={t('attendees.search')} value={typed} onChangeText={setTyped} />
        <ChipRow>
          {ATTENDEE_FILTERS.map((name) => (
            <Chip
              key={name}
              title={t(`attendees.filters.${name}`)}
              selected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </ChipRow>
      </PageHeader>
      <List
        source={attendees}
        data={attendees.items}
        topKey={`${filter} ${query}`}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === attendees.items.length - 1}>
            <AttendeeRow attendee={item} onPress={() => setOpened(item)} />
          </CardSlice>
        )}
        ListHeaderComponent={
          <>
            <OpenReports />
            <WaitingInvitations />
          </>
        }
        empty={nobody}
      />
      {isAdding && <AddAttendeeSheet onClose={() => setIsAdding(false)} />}
      {opened && (
        <AttendeeSheet
          attendee={attendees.items.find(({ id }) => id === opened.id) ?? opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
