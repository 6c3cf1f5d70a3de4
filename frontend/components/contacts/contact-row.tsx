import { useNavigation } from '@react-navigation/native';
import type { Contact } from '@wellmet/contract/contacts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PersonAvatar } from '@/components/people/person-avatar';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Tag } from '@/components/ui/tag';
import { useAppSelector } from '@/hooks/use-store';
import { jobOf } from '@/locales/phrases';
import { selectOpenEditionId } from '@/store/choices';
import { removeContact } from '@/store/writes/contacts';

export function ContactRow({ contact }: { contact: Contact }): ReactNode {
  const { person, editionMet, sharedEditionIds, followUp, ended } = contact;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editionId = useAppSelector(selectOpenEditionId) ?? '';
  const isBeingRemoved = useAppSelector((state) =>
    removeContact.selectWaiting(state).some((removal) => removal.person.id === person.id),
  );
  const isHereToo = editionMet.id !== editionId && sharedEditionIds.includes(editionId);

  const tags = (
    <Column gap="xs" style={styles.tags}>
      {followUp && <Tag tone="blush" icon="flag" title={t('contacts.followUp')} />}
      {isHereToo && <Tag title={t('contacts.hereToo')} />}
    </Column>
  );

  return (
    <ListRow
      leading={<PersonAvatar person={person} />}
      title={person.name}
      detail={ended ? t('contacts.ended') : jobOf(person)}
      trailing={followUp || isHereToo ? tags : undefined}
      onPress={() => navigation.navigate('Person', { person })}
    >
      {isBeingRemoved && <WaitingTag />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tags: { maxWidth: '42%', alignItems: 'flex-end' },
});
