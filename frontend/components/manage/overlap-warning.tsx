import type { Session } from '@wellmet/contract/agenda';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppSelector } from '@/hooks/use-store';
import { selectEditedTimetable } from '@/store/selectors/manage';
import { slotsOverlapping } from '@/store/selectors/timetable';
import { spanOf, type SessionControl } from './session-draft';

interface Props {
  control: SessionControl;
  /** As the editor opened it. */
  session: Session;
}

/** Names the session that already has the chosen room at the chosen time. */
export function OverlapWarning({ control, session }: Props): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useOpenEdition();
  const { slots } = useAppSelector(selectEditedTimetable);
  const [roomId, startsAt, endsAt] = useWatch({ control, name: ['roomId', 'startsAt', 'endsAt'] });

  const inRoom = slots.filter((slot) => slot.session.roomId === roomId);
  const span = spanOf({ startsAt, endsAt }, session, timezone);
  const [first, ...others] = slotsOverlapping(inRoom, { id: session.id, ...span });
  if (!first) return null;

  const { start, end } = first;
  const sentences = [
    t('manage.sessions.overlapsWith', { title: first.session.title, start, end }),
    others.length > 0 && t('manage.sessions.overlapsMore', { count: others.length }),
    t('manage.sessions.overlapAllowed'),
  ];
  return (
    <Notice
      tone="straw"
      icon="warning-outline"
      title={t('manage.sessions.overlap')}
      text={sentences.filter(Boolean).join(' ')}
    />
  );
}
