import { useNavigation } from '@react-navigation/native';
import type { Person } from '@wellmet/contract/people';
import type { Suggestion } from '@wellmet/contract/suggestions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectButton } from '@/components/connections/connect-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useStanding } from '@/hooks/use-standing';
import { PersonLink } from './person-link';
import { ReasonTags } from './reason-tags';

interface Props extends Suggestion {
  onConnect: (person: Person) => void;
  onHide: (person: Person) => void;
}

export function SuggestionCard({ person, reasons, onConnect, onHide }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const standing = useStanding(person.id);
  const { name } = person;

  // The list reuses a card for other people. The key keeps focus and unfolded reasons from
  // passing from one to the next.
  return (
    <Card key={person.id}>
      <PersonLink person={person} reasons={reasons} />
      <ReasonTags reasons={reasons} />
      {standing.kind === 'connected' && (
        <Row gap="xs">
          <Icon name="checkmark-circle" size="sm" />
          <Text preset="caption" color="muted">
            {t('contacts.metAt', { name: standing.contact.editionMet.name })}
          </Text>
        </Row>
      )}
      <Row wrap>
        <ConnectButton person={person} onConnect={onConnect} />
        <Button
          grow
          variant="secondary"
          title={t('reasons.why')}
          aria-label={t('reasons.title', { name })}
          onPress={() => navigation.navigate('ReasonDetail', { person, reasons })}
        />
        <Button
          variant="quiet"
          title={t('people.hide.action')}
          aria-label={t('people.hide.label', { name })}
          onPress={() => onHide(person)}
        />
      </Row>
    </Card>
  );
}
