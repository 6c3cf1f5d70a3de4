import { useNavigation } from '@react-navigation/native';
import type { SuggestionFilters } from '@wellmet/contract/suggestions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DirectoryList } from '@/components/people/directory-list';
import { FilterBar } from '@/components/people/filter-bar';
import { SuggestionList } from '@/components/people/suggestion-list';
import { PageHeader } from '@/components/shell/page-header';
import { Chip } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/field';
import { useDebounced } from '@/hooks/use-debounced';
import { useIsNarrow } from '@/hooks/use-is-narrow';

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<SuggestionFilters>({});
  const query = useDebounced(typed.trim());
  const isSearching = typed !== '' && query !== '';

  const actions = (
    <>
      <Chip
        icon={isNarrow ? undefined : 'options-outline'}
        title={t('interests.title')}
        onPress={() => navigation.navigate('Interests')}
      />
      <Chip
        icon={isNarrow ? undefined : 'scan'}
        title={t('connections.inPerson.scan')}
        onPress={() => navigation.navigate('ConnectInPerson')}
      />
    </>
  );

  return (
    <>
      <PageHeader title={t('shell.tabs.People')} actions={actions}>
        <SearchField placeholder={t('people.search')} value={typed} onChangeText={setTyped} />
        {!isSearching && <FilterBar filters={filters} onChange={setFilters} />}
      </PageHeader>
      {isSearching ? (
        <DirectoryList query={query} />
      ) : (
        <SuggestionList filters={filters} onClearFilters={() => setFilters({})} />
      )}
    </>
  );
}
