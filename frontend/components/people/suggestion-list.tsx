import type { Person } from '@wellmet/contract/people';
import type { SuggestionFilters } from '@wellmet/contract/suggestions';
import { useState, type ReactNode } from 'react';
import { ConnectSheet } from '@/components/connections/connect-sheet';
import { List } from '@/components/shell/list';
import { useSuggestions } from '@/hooks/use-suggestions';
import { HideSheet } from './hide-sheet';
import { NoSuggestions } from './no-suggestions';
import { SuggestionCard } from './suggestion-card';
import { SuggestionNotices } from './suggestion-notices';

interface Props {
  filters: SuggestionFilters;
  onClearFilters: () => void;
}

export function SuggestionList({ filters, onClearFilters }: Props): ReactNode {
  const suggestions = useSuggestions(filters);
  // The sheets live here, because the list hands each card to other people as it scrolls.
  const [toConnect, setToConnect] = useState<Person>();
  const [toHide, setToHide] = useState<Person>();
  const isFiltered = Boolean(filters.topic ?? filters.direction);

  return (
    <>
      <List
        topKey={`${filters.topic} ${filters.direction}`}
        spaced
        source={suggestions}
        data={suggestions.items}
        keyExtractor={({ person }) => person.id}
        renderItem={({ item }) => (
          <SuggestionCard {...item} onConnect={setToConnect} onHide={setToHide} />
        )}
        ListHeaderComponent={SuggestionNotices}
        empty={<NoSuggestions onClearFilters={isFiltered ? onClearFilters : undefined} />}
      />
      {toConnect && <ConnectSheet person={toConnect} onClose={() => setToConnect(undefined)} />}
      {toHide && <HideSheet person={toHide} onClose={() => setToHide(undefined)} />}
    </>
  );
}
