import { StackActions, useNavigation } from '@react-navigation/native';
import type { Session } from '@wellmet/contract/agenda';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/text';
import { useAppSelector } from '@/hooks/use-store';
import { joinFacts } from '@/locales/phrases';
import { selectScheduledIds, selectTimetable } from '@/store/selectors/agenda';
import { filterSlots, slotsOverlapping } from '@/store/selectors/timetable';

/** The sessions in "My schedule" that run at the same time as this one. */
export function Clashes({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { slots } = useAppSelector(selectTimetable);
  const sessionIds = useAppSelector(selectScheduledIds);
  const clashes = slotsOverlapping(filterSlots(slots, { sessionIds }), session);
  if (clashes.length === 0) return null;

  return (
    <>
      <SectionLabel color="brick">{t('agenda.schedule.clashes')}</SectionLabel>
      <RowCard>
        {clashes.map(({ session: { id, title }, room, start, end }) => (
          <ListRow
            key={id}
            leading={<Icon name="warning-outline" size="lg" color="brick" />}
            title={title}
            detail={joinFacts(t('agenda.timeSpan', { start, end }), room?.name)}
            onPress={() =>
              navigation.dispatch(StackActions.push('SessionDetail', { sessionId: id }))
            }
          />
        ))}
      </RowCard>
    </>
  );
}
