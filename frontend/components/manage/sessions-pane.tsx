import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DaysAndSearch } from '@/components/agenda/days-and-search';
import { SessionCard } from '@/components/agenda/session-card';
import { SessionList } from '@/components/agenda/session-list';
import { WaitingEdit } from '@/components/edition-editor/waiting-edit';
import { PageHeader } from '@/components/shell/page-header';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/states';
import { useAgendaFilter } from '@/hooks/use-agenda-filter';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { savedAgenda } from '@/store/saved/agenda';
import { selectEditedTimetable } from '@/store/selectors/manage';
import { filterSlots, type Slot } from '@/store/selectors/timetable';
import { sessionWrites } from '@/store/writes/agenda';

function EditableRow({ slot }: { slot: Slot }): ReactNode {
  const navigation = useNavigation();
  const { session } = slot;
  return (
    <SessionCard slot={slot} onPress={() => navigation.navigate('SessionEditor', { session })}>
      <WaitingEdit writes={sessionWrites} id={session.id} />
    </SessionCard>
  );
}

export function SessionsPane(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useSavedCopy(savedAgenda);
  const timetable = useAppSelector(selectEditedTimetable);
  const filter = useAgendaFilter(timetable);
  const { day, query = '' } = filter;
  const hasSessions = timetable.slots.length > 0;

  return (
    <>
      <PageHeader>
        <Row wrap lineGap="none">
          <Button
            grow
            icon="add"
            title={t('manage.sessions.add')}
            onPress={() => navigation.navigate('SessionEditor', { day })}
          />
          <Chip
            icon="download-outline"
            title={t('manage.sessions.import')}
            onPress={() => navigation.navigate('Import', { kind: 'agenda' })}
          />
        </Row>
        {hasSessions && <DaysAndSearch filter={filter} />}
      </PageHeader>
      <SessionList
        key={`${day} ${query}`}
        source={source}
        slots={filterSlots(timetable.slots, { day, query })}
        isSearch={Boolean(query)}
        SlotRow={EditableRow}
        empty={
          hasSessions ? (
            <EmptyState icon="search" title={t('common.noMatch', { query })} />
          ) : (
            <EmptyState
              icon="calendar-outline"
              title={t('agenda.empty')}
              text={t('manage.sessions.emptyText')}
            />
          )
        }
      />
    </>
  );
}
