import { useEffect, useState } from 'react';
import type { ApiFailure } from '@/store/api/failure';
import type { SavedCopy } from '@/store/saved/copy';
import { useAppDispatch, useAppSelector } from './use-store';

/** Where a screen's data stands. `List` and `NotLoaded` draw their states from it. */
export interface Source {
  isLoaded: boolean;
  failure?: ApiFailure;
  refresh: () => Promise<unknown>;
}

/** A saved copy, of the open edition or of the account, checked with the server on mounting. */
export function useSavedCopy<Data>(copy: SavedCopy<Data>): Source & { data?: Data } {
  const dispatch = useAppDispatch();
  const data = useAppSelector(copy.select);
  const [failure, setFailure] = useState<ApiFailure>();

  useEffect(() => {
    void dispatch(copy.refresh()).then(setFailure);
  }, [dispatch, copy]);

  return {
    data,
    isLoaded: data !== undefined,
    failure,
    refresh: () => dispatch(copy.refresh()).then(setFailure),
  };
}
