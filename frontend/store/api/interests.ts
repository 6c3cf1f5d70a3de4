import type { List } from '@wellmet/contract/fields';
import type { Interest, SavedInterests } from '@wellmet/contract/interests';
import { api, copyEndpoint } from './base';

export const interestsApi = api.injectEndpoints({
  endpoints: (build) => ({
    interests: copyEndpoint<List<Interest>>(build, (id) => `/editions/${id}/interests`),
    saveInterests: build.mutation<SavedInterests, { editionId: string; interests: Interest[] }>({
      query: ({ editionId, interests }) => ({
        method: 'PUT',
        path: `/editions/${editionId}/interests`,
        body: { interests },
      }),
      invalidatesTags: (saved) => (saved ? ['suggestions'] : []),
    }),
  }),
});
