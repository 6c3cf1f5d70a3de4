import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '@/components/people/person-avatar';
import { List } from '@/components/shell/list';
import { PageHeader } from '@/components/shell/page-header';
import { Screen } from '@/components/shell/screen';
import { CardSlice } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { jobOf } from '@/locales/phrases';
import { savedHidden } from '@/store/saved/suggestions';
import { selectHiddenPeople } from '@/store/selectors/suggestions';
import { setHidden } from '@/store/writes/suggestions';

export function HiddenScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editionId = useOpenEdition().id;
  const source = useSavedCopy(savedHidden);
  const hidden = useAppSelector(selectHiddenPeople);

  return (
    <Screen title={t('people.hidden.title')}>
      <PageHeader>
        <Text color="muted">{t('people.hidden.intro')}</Text>
      </PageHeader>
      <List
        source={source}
        data={hidden}
        keyExtractor={({ person }) => person.id}
        renderItem={({ item: { person, note }, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === hidden.length - 1}>
            <ListRow
              leading={<PersonAvatar person={person} />}
              title={person.name}
              detail={jobOf(person)}
              trailing={
                <Chip
                  title={t('people.hidden.bringBack')}
                  aria-label={t('people.hidden.bringBackLabel', { name: person.name })}
                  onPress={() =>
                    dispatch(setHidden.queue({ editionId, person, note: '', isHidden: false }))
                  }
                />
              }
            >
              {note !== '' && <Text preset="caption">{t('common.quoted', { text: note })}</Text>}
            </ListRow>
          </CardSlice>
        )}
        empty={
          <EmptyState
            icon="eye-outline"
            title={t('people.hidden.empty')}
            text={t('people.hidden.emptyText')}
          />
        }
      />
    </Screen>
  );
}
