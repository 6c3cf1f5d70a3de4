import type { Attendee } from '@wellmet/contract/attendees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/avatar';
import { ChoiceRow } from '@/components/ui/list-row';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { setAccess } from '@/store/writes/attendees';
import { detailOf, nameOf } from './attendee-names';

interface Props {
  attendee: Attendee;
  sessionId: string;
}

/** The tick follows the server, so that it never claims what a door would not honour. */
export function AccessRow({ attendee, sessionId }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editionId = useOpenEdition().id;
  const waiting = useAppSelector((state) =>
    setAccess
      .selectWaiting(state)
      .find((change) => change.attendeeId === attendee.id && change.sessionId === sessionId),
  );
  const name = nameOf(attendee);
  const isListed = attendee.allowedSessionIds.includes(sessionId);
  const willBeListed = waiting?.isAllowed ?? isListed;
  const waitingText = t(`attendees.access.${willBeListed ? 'waitingToAdd' : 'waitingToRemove'}`);

  function toggle(): void {
    const about = { editionId, sessionId, attendeeId: attendee.id, name };
    dispatch(setAccess.queue({ ...about, isAllowed: !willBeListed }));
  }

  return (
    <ChoiceRow
      role="checkbox"
      leading={<Avatar name={attendee.name} size="sm" />}
      title={name}
      detail={waiting ? waitingText : detailOf(attendee)}
      isChosen={isListed}
      onPress={toggle}
    />
  );
}
