import {
  createApi,
  type EndpointBuilder,
  type InfiniteQueryDefinition,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import { CHANGEABLE, type Changeable } from '@wellmet/contract/changes';
import type { Page } from '@wellmet/contract/fields';
import type { Versioned } from '@wellmet/contract/sync';
import { callServer, type Call, type CallServer } from './call-server';

/** Each feature adds its endpoints to this. A live query's tag is the change that refetches it. */
export const api = createApi({
  baseQuery: callServer,
  tagTypes: CHANGEABLE,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

type Build = EndpointBuilder<CallServer, Changeable, 'api'>;

export interface CopyRequest {
  /** Empty for what belongs to the account and not to an edition. */
  editionId: string;
  etag?: string;
}

/** The endpoint behind a saved copy. It answers 304 if the phone has the latest version. */
export function copyEndpoint<Data>(
  build: Build,
  pathOf: (editionId: string) => string,
): QueryDefinition<CopyRequest, CallServer, Changeable, Versioned<Data>, 'api'> {
  return build.query<Versioned<Data>, CopyRequest>({
    query: ({ editionId, etag }) => ({ path: pathOf(editionId), etag }),
    transformResponse: (data: Data, meta) => ({ data, etag: meta?.etag }),
    keepUnusedDataFor: 0,
  });
}

/** A live list that pages by `nextCursor`. Read it with `usePagedList`. */
export function pagedEndpoint<Item, Argument>(
  build: Build,
  tag: Changeable,
  callOf: (argument: Argument) => Call,
): InfiniteQueryDefinition<Argument, string, CallServer, Changeable, Page<Item>, 'api'> {
  return build.infiniteQuery<Page<Item>, Argument, string>({
    query({ queryArg, pageParam }) {
      const call = callOf(queryArg);
      return { ...call, params: { ...call.params, cursor: pageParam } };
    },
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
    providesTags: [tag],
  });
}
