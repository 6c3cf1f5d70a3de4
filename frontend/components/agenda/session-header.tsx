import { wallClockAt } from '@wellmet/contract/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { SectionLabel, Text } from '@/components/ui/text';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { formatDate } from '@/locales/dates';
import { joinFacts } from '@/locales/phrases';
import type { Slot } from '@/store/selectors/timetable';
import { TrackDot } from './track-dot';

const LONGEST_LARGE_TITLE = 80;

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row>
      <Icon name={icon} color="coral" />
      <Text color="white">{text}</Text>
    </Row>
  );
}

export function SessionHeader({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useOpenEdition();
  const { session, room, track, start, end } = slot;
  const { title, capacity } = session;
  const dateOf = (instant: string): string =>
    formatDate(wallClockAt(instant, timezone).date, 'withWeekday');
  const [startDate, endDate] = [dateOf(session.startsAt), dateOf(session.endsAt)];
  const when = joinFacts(
    startDate,
    t('agenda.timeSpan', { start, end }),
    endDate !== startDate && t('agenda.session.endsOn', { day: endDate }),
  );
  const seats = capacity !== null && t('agenda.session.seats', { count: capacity });

  return (
    <Card teal>
      {track && (
        <Row>
          <TrackDot color={track.color} />
          <SectionLabel color="mist">{track.name}</SectionLabel>
        </Row>
      )}
      <Text
        preset={title.length > LONGEST_LARGE_TITLE ? 'heading' : 'title'}
        color="white"
        role="heading"
      >
        {title}
      </Text>
      <Fact icon="time-outline" text={when} />
      <Fact icon="location-outline" text={joinFacts(room?.name, seats)} />
    </Card>
  );
}
