import type { Suggestion, SuggestionFilters } from '@wellmet/contract/suggestions';
import { suggestionsApi } from '@/store/api/suggestions';
import { savedSuggestions } from '@/store/saved/suggestions';
import { selectUnwantedIds } from '@/store/selectors/suggestions';
import { useOpenEdition } from './use-open-edition';
import { usePagedList, type PagedList } from './use-paged-list';
import { useAppDispatch, useAppSelector } from './use-store';

/** The server's pages, or the saved first page for as long as they have not come. */
export function useSuggestions(filters: SuggestionFilters): PagedList<Suggestion> {
  const dispatch = useAppDispatch();
  const editionId = useOpenEdition().id;
  const live = usePagedList(suggestionsApi.useSuggestionsInfiniteQuery({ editionId, filters }));
  const saved = useAppSelector(savedSuggestions.select);
  const unwantedIds = useAppSelector(selectUnwantedIds);

  const isFiltered = Boolean(filters.topic ?? filters.direction);
  const fallback = live.isLoaded || isFiltered ? undefined : saved;

  return {
    ...live,
    isLoaded: live.isLoaded || fallback !== undefined,
    items: (fallback ?? live).items.filter(({ person }) => !unwantedIds.has(person.id)),
    refresh: () => Promise.all([live.refresh(), dispatch(savedSuggestions.refresh())]),
  };
}
