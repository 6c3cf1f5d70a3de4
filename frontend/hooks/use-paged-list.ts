import type { Page } from '@wellmet/contract/fields';
import { useMemo } from 'react';
import { asFailure } from '@/store/api/failure';
import type { Source } from './use-saved-copy';

interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => Promise<unknown>;
}

export interface PagedList<Item> extends Source {
  items: Item[];
  hasMore: boolean;
  loadMore: () => void;
}

/** Turns the result of a `pagedEndpoint`'s hook into what `List` takes as its source. */
export function usePagedList<Item>(query: PagedQuery<Item>): PagedList<Item> {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const items = useMemo(
    () => currentData?.pages.flatMap((page) => page.items) ?? [],
    [currentData],
  );

  return {
    items,
    isLoaded: currentData !== undefined,
    failure: error && !isFetching ? asFailure(error) : undefined,
    refresh: () => refetch(),
    hasMore: hasNextPage,
    loadMore() {
      if (hasNextPage && !isFetching) fetchNextPage();
    },
  };
}
