import type { PersonInEdition, PersonItem } from '@wellmet/contract/people';
import { api, pagedEndpoint } from './base';

export const peopleApi = api.injectEndpoints({
  endpoints: (build) => ({
    directory: pagedEndpoint<PersonItem, { editionId: string; q: string }>(
      build,
      'suggestions',
      ({ editionId, q }) => ({ path: `/editions/${editionId}/people`, params: { q } }),
    ),
    person: build.query<PersonInEdition, { editionId: string; userId: string }>({
      query: ({ editionId, userId }) => ({ path: `/editions/${editionId}/people/${userId}` }),
      providesTags: ['suggestions'],
    }),
  }),
});
