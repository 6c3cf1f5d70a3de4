import type { Session } from '@wellmet/contract/agenda';
import { ENTRANCE, placeOf } from '@wellmet/contract/check-in-roster';
import { wallClockAt } from '@wellmet/contract/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { ChoiceSheet, type Choice } from '@/components/ui/choice-sheet';
import { useNow } from '@/hooks/use-now';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppSelector } from '@/hooks/use-store';
import { formatDate } from '@/locales/dates';
import { joinFacts } from '@/locales/phrases';
import { savedAgenda } from '@/store/saved/agenda';

interface Props {
  /** Absent at the entrance. */
  session?: Session;
  onChoose: (place: string) => void;
}

function PlaceSheet({ session, onChoose, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useOpenEdition();
  const now = useNow();
  const agenda = useAppSelector(savedAgenda.select);
  const sessions = agenda?.sessions ?? [];
  const roomNames = new Map(agenda?.rooms.map(({ id, name }) => [id, name]));

  function choiceOf({ id, title, startsAt, roomId, restricted }: Session): Choice {
    const { date, time } = wallClockAt(startsAt, timezone);
    const day = formatDate(date, 'weekdayAndDay');
    const detail = joinFacts(
      day,
      time,
      roomNames.get(roomId),
      restricted && t('checkIn.restricted'),
    );
    return { value: id, title, detail };
  }

  const isOver = ({ endsAt }: Session): boolean => Date.parse(endsAt) < now;
  const choices = [
    { value: ENTRANCE, title: t('checkIn.entrance'), detail: t('checkIn.entranceDetail') },
    ...sessions.filter((each) => !isOver(each)).map(choiceOf),
    ...sessions.filter(isOver).map(choiceOf),
  ];

  return (
    <ChoiceSheet
      title={t('checkIn.choosePlace')}
      choices={choices}
      chosen={[placeOf(session?.id)]}
      onPress={(place) => {
        onClose();
        onChoose(place);
      }}
      onClose={onClose}
    />
  );
}

/** Says where this phone is scanning, and opens the list to change that. */
export function PlaceChip({ session, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const place = session?.title ?? t('checkIn.entrance');

  return (
    <>
      <Chip
        selected
        icon="chevron-down"
        title={place}
        aria-label={t('checkIn.scanningAt', { place })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlaceSheet session={session} onChoose={onChoose} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
