import type { PersonItem } from '@wellmet/contract/people';
import type { Suggestion } from '@wellmet/contract/suggestions';
import { api, pagedEndpoint } from './base';

export const peopleApi = api.injectEndpoints({
  endpoints: (build) => ({
    directory: pagedEndpoint<PersonItem, { editionId: string; q: string }>(
      build,
      'suggestions',
      ({ editionId, q }) => ({ path: `/editions/${editionId}/people`, params: { q } }),
    ),
    person: build.query<Suggestion, { editionId: string; userId: string }>({
      query: ({ editionId, userId }) => ({ path: `/editions/${editionId}/people/${userId}` }),
      providesTags: ['suggestions'],
    }),
  }),
});
