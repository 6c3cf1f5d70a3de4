import type { Contact } from '@wellmet/contract/contacts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '@/components/contacts/contact-row';
import { EditionHeading } from '@/components/contacts/edition-heading';
import { ExportSheet } from '@/components/contacts/export-sheet';
import { NoContacts } from '@/components/contacts/no-contacts';
import { List } from '@/components/shell/list';
import { PageHeader } from '@/components/shell/page-header';
import { Screen } from '@/components/shell/screen';
import { CardSlice } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/field';
import { EmptyState } from '@/components/ui/states';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { selectOpenEditionId } from '@/store/choices';
import { savedContacts } from '@/store/saved/contacts';
import { listContactRows } from '@/store/selectors/contact-groups';
import { selectContactGroups } from '@/store/selectors/contacts';

type Filter = 'all' | 'followUp' | 'here';

const FILTERS: Record<Filter, (contact: Contact, editionId: string) => boolean> = {
  all: () => true,
  followUp: ({ followUp }) => followUp,
  here: ({ editionMet, sharedEditionIds }, editionId) =>
    editionMet.id === editionId || sharedEditionIds.includes(editionId),
};

export function ContactsTab(): ReactNode {
  const { t } = useTranslation();
  const source = useSavedCopy(savedContacts);
  const groups = useAppSelector(selectContactGroups);
  const editionId = useAppSelector(selectOpenEditionId) ?? '';
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [isExporting, setIsExporting] = useState(false);

  const hasContacts = groups.length > 0;
  const filters: Filter[] = editionId ? ['all', 'followUp', 'here'] : ['all', 'followUp'];
  const rows = listContactRows(groups, query, (contact) => FILTERS[filter](contact, editionId));

  function showAll(): void {
    setQuery('');
    setFilter('all');
  }

  const exportChip = (
    <Chip
      icon="share-outline"
      title={t('contacts.export.action')}
      onPress={() => setIsExporting(true)}
    />
  );
  const noneFound = (
    <EmptyState
      icon="search"
      title={query ? t('common.noMatch', { query }) : t('contacts.noneFiltered')}
      text={t(`contacts.filterHint.${filter}`)}
      action={{ title: t('contacts.showAll'), onPress: showAll }}
    />
  );

  return (
    <>
      <PageHeader title={t('shell.tabs.Contacts')} actions={hasContacts && exportChip}>
        {hasContacts && (
          <>
            <SearchField placeholder={t('contacts.search')} value={query} onChangeText={setQuery} />
            <ChipRow>
              {filters.map((name) => (
                <Chip
                  key={name}
                  title={t(`contacts.filters.${name}`)}
                  selected={name === filter}
                  onPress={() => setFilter(name)}
                />
              ))}
            </ChipRow>
          </>
        )}
      </PageHeader>
      <List
        source={source}
        data={rows}
        topKey={`${filter} ${query}`}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        stickyHeaderIndices={rows.flatMap(({ kind }, index) => (kind === 'heading' ? index : []))}
        renderItem={({ item, target }) =>
          item.kind === 'heading' ? (
            <EditionHeading
              edition={item.edition}
              count={item.count}
              isStuck={target === 'StickyHeader'}
            />
          ) : (
            <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
              <ContactRow contact={item.contact} />
            </CardSlice>
          )
        }
        empty={hasContacts ? noneFound : <NoContacts />}
      />
      {isExporting && <ExportSheet groups={groups} onClose={() => setIsExporting(false)} />}
    </>
  );
}

/** The same list, opened from My events. */
export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('contacts.allEvents')}>
      <ContactsTab />
    </Screen>
  );
}
