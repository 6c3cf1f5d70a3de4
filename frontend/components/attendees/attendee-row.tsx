import type { Attendee } from '@wellmet/contract/attendees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckInTag } from '@/components/check-in/check-in-tag';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Tag } from '@/components/ui/tag';
import { useAppSelector } from '@/hooks/use-store';
import { selectIdsWithWaitingChanges } from '@/store/selectors/attendees';
import { detailOf, nameOf } from './attendee-names';

export function AttendeeTags({ attendee }: { attendee: Attendee }): ReactNode {
  const { t } = useTranslation();
  const isWaiting = useAppSelector((state) => selectIdsWithWaitingChanges(state).has(attendee.id));

  return (
    <Row wrap gap="xs">
      <CheckInTag checkedInAt={attendee.checkedInAt} />
      {attendee.invited && <Tag tone="blush" title={t('attendees.invited')} />}
      {attendee.role === 'organizer' && <Tag tone="teal" title={t('editions.organizer')} />}
      {isWaiting && <WaitingTag />}
    </Row>
  );
}

export function AttendeeRow({
  attendee,
  onPress,
}: {
  attendee: Attendee;
  onPress: () => void;
}): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={attendee.name} />}
      title={nameOf(attendee)}
      detail={detailOf(attendee)}
      onPress={onPress}
    >
      <AttendeeTags attendee={attendee} />
    </ListRow>
  );
}
