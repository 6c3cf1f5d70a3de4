import type { Person } from '@wellmet/contract/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageButton } from '@/components/contacts/message-button';
import { Button } from '@/components/ui/button';
import { useStanding } from '@/hooks/use-standing';
import { AcceptButton } from './accept-button';

interface Props {
  person: Person;
  onConnect: (person: Person) => void;
}

/** The one action that fits where the pair stands. */
export function ConnectButton({ person, onConnect }: Props): ReactNode {
  const { t } = useTranslation();
  const standing = useStanding(person.id);

  switch (standing.kind) {
    case 'connected':
      return <MessageButton contact={standing.contact} />;
    case 'asked-me':
      return <AcceptButton request={standing.request} />;
    case 'requested':
      return <Button grow variant="settled" title={t('connections.requested')} disabled />;
    case 'strangers':
      return (
        <Button
          grow
          title={t('connections.connect')}
          aria-label={t('connections.connectWith', { name: person.name })}
          onPress={() => onConnect(person)}
        />
      );
  }
}
