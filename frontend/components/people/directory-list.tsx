import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/shell/list';
import { CardSlice } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { EmptyState } from '@/components/ui/states';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { usePagedList } from '@/hooks/use-paged-list';
import { jobOf } from '@/locales/phrases';
import { peopleApi } from '@/store/api/people';
import { PersonAvatar } from './person-avatar';

export function DirectoryList({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editionId = useOpenEdition().id;
  const found = usePagedList(peopleApi.useDirectoryInfiniteQuery({ editionId, q: query }));

  return (
    <List
      topKey={query}
      source={found}
      data={found.items}
      keyExtractor={({ person }) => person.id}
      renderItem={({ item: { person }, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === found.items.length - 1}>
          <ListRow
            leading={<PersonAvatar person={person} />}
            title={person.name}
            detail={jobOf(person)}
            onPress={() => navigation.navigate('Person', { person })}
          />
        </CardSlice>
      )}
      empty={
        <EmptyState
          icon="search"
          title={t('people.notFound', { query })}
          text={t('people.notFoundText')}
        />
      }
    />
  );
}
