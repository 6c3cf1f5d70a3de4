import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { useScheduled } from '@/hooks/use-scheduled';
import type { Slot } from '@/store/selectors/timetable';
import { SessionCard } from './session-card';

/** A session as an attendee sees it in a list: it opens its detail, and has a bookmark. */
export function AgendaRow({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSaved, toggle } = useScheduled(slot.session);
  const { id, title } = slot.session;

  return (
    <SessionCard
      slot={slot}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: id })}
      action={
        <IconButton
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          label={t(isSaved ? 'agenda.schedule.removeNamed' : 'agenda.schedule.addNamed', { title })}
          onPress={toggle}
        />
      }
    />
  );
}
