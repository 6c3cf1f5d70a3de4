import type { StaticScreenProps } from '@react-navigation/native';
import type { Session } from '@wellmet/contract/agenda';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Clashes } from '@/components/agenda/clashes';
import { RestrictedNotice } from '@/components/agenda/restricted-notice';
import { SessionHeader } from '@/components/agenda/session-header';
import { SessionRoom } from '@/components/agenda/session-room';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card, RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { EmptyState } from '@/components/ui/states';
import { SectionLabel, Text } from '@/components/ui/text';
import { useScheduled } from '@/hooks/use-scheduled';
import { useAppSelector } from '@/hooks/use-store';
import { selectTimetable } from '@/store/selectors/agenda';

function ScheduleButton({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { isSaved, toggle } = useScheduled(session);
  const isLimited = session.restricted || session.capacity !== null;

  return (
    <>
      <Button
        variant={isSaved ? 'secondary' : 'primary'}
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        title={t(isSaved ? 'agenda.schedule.remove' : 'agenda.schedule.add')}
        onPress={toggle}
      />
      {isLimited && (
        <Text preset="caption" color="muted" centered>
          {t('agenda.session.noReservation')}
        </Text>
      )}
    </>
  );
}

export function SessionDetailScreen({
  route,
}: StaticScreenProps<{ sessionId: string }>): ReactNode {
  const { t } = useTranslation();
  const { slots } = useAppSelector(selectTimetable);
  const slot = slots.find(({ session }) => session.id === route.params.sessionId);

  if (!slot) {
    return (
      <ScrollScreen title={t('agenda.session.title')}>
        <EmptyState icon="calendar-outline" title={t('agenda.session.gone')} />
      </ScrollScreen>
    );
  }

  const { session, room } = slot;
  const { description, speakers } = session;
  return (
    <ScrollScreen title={t('agenda.session.title')} footer={<ScheduleButton session={session} />}>
      <SessionHeader slot={slot} />
      {session.restricted && <RestrictedNotice sessionId={session.id} />}
      <Clashes session={session} />
      {description !== '' && (
        <>
          <SectionLabel>{t('agenda.session.about')}</SectionLabel>
          <Card>
            <Text selectable>{description}</Text>
          </Card>
        </>
      )}
      {speakers.length > 0 && (
        <>
          <SectionLabel>{t('agenda.session.speakers', { count: speakers.length })}</SectionLabel>
          <RowCard>
            {speakers.map((name, index) => (
              <ListRow key={index} leading={<Avatar name={name} size="sm" />} title={name} />
            ))}
          </RowCard>
        </>
      )}
      {room && <SessionRoom room={room} />}
    </ScrollScreen>
  );
}
