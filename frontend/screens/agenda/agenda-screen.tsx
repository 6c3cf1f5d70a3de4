import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AgendaRow } from '@/components/agenda/agenda-row';
import { DaysAndSearch } from '@/components/agenda/days-and-search';
import { SessionList } from '@/components/agenda/session-list';
import { TrackFilter } from '@/components/agenda/track-filter';
import { VenueChips } from '@/components/agenda/venue-chips';
import { PageHeader } from '@/components/shell/page-header';
import { Column, Row } from '@/components/ui/layout';
import { PillSwitch } from '@/components/ui/pill-switch';
import { EmptyState } from '@/components/ui/states';
import { useAgendaFilter } from '@/hooks/use-agenda-filter';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { savedAgenda } from '@/store/saved/agenda';
import { selectScheduledIds, selectTimetable } from '@/store/selectors/agenda';
import { filterSlots } from '@/store/selectors/timetable';

const SCOPES = ['all', 'mine'] as const;

export function AgendaScreen(): ReactNode {
  const { t } = useTranslation();
  const source = useSavedCopy(savedAgenda);
  const timetable = useAppSelector(selectTimetable);
  const filter = useAgendaFilter(timetable);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('all');
  // Read only when it narrows the list, so that saving a session otherwise re-renders one row.
  const sessionIds = useAppSelector((state) =>
    scope === 'mine' ? selectScheduledIds(state) : undefined,
  );
  const { day, trackIds, query } = filter;
  const hasSessions = timetable.slots.length > 0;

  function showAll(): void {
    setScope('all');
    filter.setTrackIds([]);
    filter.setQuery(undefined);
  }

  function whyEmpty(): ReactElement {
    if (!hasSessions) {
      return (
        <EmptyState
          icon="calendar-outline"
          title={t('agenda.empty')}
          text={t('agenda.emptyText')}
        />
      );
    }
    const action = { title: t('agenda.showAll'), onPress: showAll };
    if (query || trackIds.length > 0) {
      const title = query ? t('common.noMatch', { query }) : t('agenda.noneInTracks');
      return (
        <EmptyState icon="search" title={title} text={t('agenda.noneFoundText')} action={action} />
      );
    }
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t('agenda.schedule.empty')}
        text={t('agenda.schedule.emptyText')}
        action={action}
      />
    );
  }

  return (
    <>
      <PageHeader title={t('shell.tabs.Agenda')} actions={<VenueChips />}>
        {hasSessions && (
          <Column gap="xs">
            <DaysAndSearch filter={filter} />
            <Row wrap lineGap="none">
              <PillSwitch
                options={SCOPES.map((value) => ({ value, title: t(`agenda.scope.${value}`) }))}
                value={scope}
                onPress={setScope}
                style={styles.scope}
              />
              <TrackFilter filter={filter} />
            </Row>
          </Column>
        )}
      </PageHeader>
      <SessionList
        key={JSON.stringify([day, trackIds, query, scope])}
        source={source}
        slots={filterSlots(timetable.slots, { day, trackIds, query, sessionIds })}
        isSearch={Boolean(query)}
        SlotRow={AgendaRow}
        empty={whyEmpty()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scope: { flexGrow: 1, flexBasis: '55%' },
});
