import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { Avatar } from '@/components/ui/avatar';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppSelector } from '@/hooks/use-store';
import { addAttendee } from '@/store/writes/attendees';
import { spacing } from '@/styles/tokens';
import { detailOf, nameOf } from './attendee-names';

/** People who were added on this phone and are not on the server's list yet. */
export function WaitingInvitations(): ReactNode {
  const { id } = useOpenEdition();
  const waiting = useAppSelector(addAttendee.selectWaiting).filter(
    ({ editionId }) => editionId === id,
  );

  if (waiting.length === 0) return null;
  return (
    <View style={styles.aboveList}>
      <RowCard>
        {waiting.map(({ invitee }, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={invitee.name} />}
            title={nameOf(invitee)}
            detail={detailOf(invitee)}
          >
            <WaitingTag />
          </ListRow>
        ))}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  aboveList: { paddingBottom: spacing.md },
});
