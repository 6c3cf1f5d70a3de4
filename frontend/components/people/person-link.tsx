import { useNavigation } from '@react-navigation/native';
import type { Suggestion } from '@wellmet/contract/suggestions';
import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { jobOf } from '@/locales/phrases';
import { PersonAvatar } from './person-avatar';

/** The head of a card about someone. It opens their screen. */
export function PersonLink({ person, reasons }: Suggestion): ReactNode {
  const navigation = useNavigation();
  const job = jobOf(person);

  return (
    <Touchable onPress={() => navigation.navigate('Person', { person, reasons })}>
      <Row gap="md">
        <PersonAvatar person={person} />
        <Column fill>
          <Text preset="heading">{person.name}</Text>
          {job !== '' && (
            <Text preset="caption" color="muted">
              {job}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}
