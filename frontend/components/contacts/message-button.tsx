import { useNavigation } from '@react-navigation/native';
import type { Contact } from '@wellmet/contract/contacts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';

interface Props {
  contact: Contact;
  icon?: IconName;
}

export function MessageButton({ contact: { person, threadId }, icon }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // A request that was accepted offline has no thread until the server hears of it.
  if (!threadId) return <Button grow variant="settled" title={t('contacts.accepted')} disabled />;
  return (
    <Button
      grow
      icon={icon}
      title={t('contacts.message')}
      aria-label={t('contacts.messageLabel', { name: person.name })}
      onPress={() => navigation.navigate('Thread', { threadId })}
    />
  );
}
