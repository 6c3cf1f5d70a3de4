import type { Person } from '@wellmet/contract/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppDispatch } from '@/hooks/use-store';
import { jobOf } from '@/locales/phrases';
import { setHidden } from '@/store/writes/suggestions';
import { PersonAvatar } from './person-avatar';

export function HiddenRow({ person, note }: { person: Person; note: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editionId = useOpenEdition().id;
  const isNarrow = useIsNarrow();

  const bringBack = (
    <Chip
      title={t('people.hidden.bringBack')}
      aria-label={t('people.hidden.bringBackLabel', { name: person.name })}
      onPress={() => dispatch(setHidden.queue({ editionId, person, note: '', isHidden: false }))}
    />
  );

  return (
    <ListRow
      leading={<PersonAvatar person={person} />}
      title={person.name}
      detail={jobOf(person)}
      trailing={!isNarrow && bringBack}
    >
      {note !== '' && <Text preset="caption">{t('common.quoted', { text: note })}</Text>}
      {isNarrow && <Row>{bringBack}</Row>}
    </ListRow>
  );
}
