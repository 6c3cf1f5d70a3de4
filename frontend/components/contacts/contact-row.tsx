import { useNavigation } from '@react-navigation/native';
import type { Contact } from '@wellmet/contract/contacts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PersonAvatar } from '@/components/people/person-avatar';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Tag } from '@/components/ui/tag';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useAppSelector } from '@/hooks/use-store';
import { jobOf } from '@/locales/phrases';
import { selectOpenEditionId } from '@/store/choices';
import { removeContact } from '@/store/writes/contacts';

export function ContactRow({ contact }: { contact: Contact }): ReactNode {
  const { person, editionMet, sharedEditionIds, followUp, ended } = contact;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const editionId = useAppSelector(selectOpenEditionId) ?? '';
  const isBeingRemoved = useAppSelector((state) =>
    removeContact.selectWaiting(state).some((removal) => removal.person.id === person.id),
  );
  const isHereToo = editionMet.id !== editionId && sharedEditionIds.includes(editionId);

  const hasTags = followUp || isHereToo;
  const tags = (
    <>
      {followUp && <Tag tone="blush" icon="flag" title={t('contacts.followUp')} />}
      {isHereToo && <Tag title={t('contacts.hereToo')} />}
    </>
  );
  const tagsBeside = (
    <Column gap="xs" style={styles.tags}>
      {tags}
    </Column>
  );

  return (
    <ListRow
      leading={<PersonAvatar person={person} />}
      title={person.name}
      detail={ended ? t('contacts.ended') : jobOf(person)}
      trailing={hasTags && !isNarrow ? tagsBeside : undefined}
      onPress={() => navigation.navigate('Person', { person })}
    >
      {hasTags && isNarrow && (
        <Row wrap gap="xs">
          {tags}
        </Row>
      )}
      {isBeingRemoved && <WaitingTag />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tags: { maxWidth: '42%', alignItems: 'flex-end' },
});
