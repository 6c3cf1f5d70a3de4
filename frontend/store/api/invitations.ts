import type { Edition, EditionPreview } from '@wellmet/contract/editions';
import type { List } from '@wellmet/contract/fields';
import { api, copyEndpoint } from './base';

export const invitationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    invitations: copyEndpoint<List<EditionPreview>>(build, () => '/invitations'),
    acceptInvitation: build.mutation<Edition, string>({
      query: (editionId) => ({ method: 'POST', path: `/invitations/${editionId}/accept` }),
    }),
    dismissInvitation: build.mutation<null, { editionId: string; name: string }>({
      query: ({ editionId }) => ({ method: 'DELETE', path: `/invitations/${editionId}` }),
    }),
  }),
});
