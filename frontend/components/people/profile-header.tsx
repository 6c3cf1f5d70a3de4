import type { Person } from '@wellmet/contract/people';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { jobOf } from '@/locales/phrases';
import { colors, sizes, spacing } from '@/styles/tokens';
import { PersonAvatar } from './person-avatar';

// The teal band reaches far above the page, so that pulling the page down shows no gap.
const OVERSCROLL = 600;

/** The avatar on its two bands. It goes first in a padded, scrolling page. */
export function ProfileHeader({ person }: { person: Omit<Person, 'nameOnly'> }): ReactNode {
  const job = jobOf(person);
  return (
    <Column centered gap="xs">
      <View style={styles.bands} />
      <PersonAvatar person={person} size="xl" ringed />
      <Text preset="title" color="teal" role="heading" centered>
        {person.name}
      </Text>
      {job !== '' && (
        <Text color="muted" centered>
          {job}
        </Text>
      )}
      {person.bio !== '' && <Text centered>{person.bio}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  bands: {
    position: 'absolute',
    top: -OVERSCROLL,
    left: -spacing.lg,
    right: -spacing.lg,
    height: OVERSCROLL + (sizes.avatar.xl + spacing.xl) / 2,
    borderBottomWidth: spacing.xl,
    borderColor: colors.coral,
    backgroundColor: colors.teal,
  },
});
