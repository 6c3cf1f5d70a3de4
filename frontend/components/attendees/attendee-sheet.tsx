import type { Attendee } from '@wellmet/contract/attendees';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { ConfirmSheet, Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppDispatch } from '@/hooks/use-store';
import { assignRole, removeAttendee } from '@/store/writes/attendees';
import { nameOf } from './attendee-names';
import { AttendeeTags } from './attendee-row';
import { CheckInButton } from './check-in-button';

interface Props {
  attendee: Attendee;
  onClose: () => void;
}

export function AttendeeSheet({ attendee, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editionId = useOpenEdition().id;
  const [asking, setAsking] = useState<'role' | 'removal'>();

  const name = nameOf(attendee);
  const otherRole = attendee.role === 'organizer' ? 'attendee' : 'organizer';
  const strings = {
    role: `attendees.make.${otherRole}`,
    removal: `attendees.remove.${attendee.invited ? 'invitation' : 'member'}`,
  } as const;

  function confirm(): void {
    const about = { editionId, attendeeId: attendee.id, name };
    if (asking === 'role') dispatch(assignRole.queue({ ...about, role: otherRole }));
    else dispatch(removeAttendee.queue(about));
    onClose();
  }

  if (asking) {
    return (
      <ConfirmSheet
        title={t(`${strings[asking]}.question`)}
        text={t(`${strings[asking]}.text`, { name })}
        confirm={{
          title: t(`${strings[asking]}.action`),
          variant: asking === 'role' ? 'primary' : 'danger',
          onPress: confirm,
        }}
        onClose={() => setAsking(undefined)}
      />
    );
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Column>
        {attendee.company !== '' && <Text>{attendee.company}</Text>}
        {name !== attendee.email && (
          <Text color="muted" selectable>
            {attendee.email}
          </Text>
        )}
      </Column>
      <AttendeeTags attendee={attendee} />
      {attendee.invited && <Notice icon="mail-outline" text={t('attendees.invitedText')} />}
      <CheckInButton attendee={attendee} />
      <RowCard>
        <ListRow
          icon="key-outline"
          title={t(`${strings.role}.action`)}
          onPress={() => setAsking('role')}
        />
        <ListRow
          danger
          icon="person-remove-outline"
          title={t(`${strings.removal}.action`)}
          onPress={() => setAsking('removal')}
        />
      </RowCard>
    </Sheet>
  );
}
