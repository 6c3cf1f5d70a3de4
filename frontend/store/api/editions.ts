import type { Edition, EditionPreview, JoinRequest, NewEdition } from '@wellmet/contract/editions';
import type { List } from '@wellmet/contract/fields';
import { api, copyEndpoint } from './base';

export const editionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    editions: copyEndpoint<List<Edition>>(build, () => '/editions'),
    createEdition: build.mutation<Edition, NewEdition>({
      query: (body) => ({ method: 'POST', path: '/editions', body }),
    }),
    previewEdition: build.mutation<EditionPreview, JoinRequest>({
      query: (body) => ({ method: 'POST', path: '/editions/preview', body }),
    }),
    joinEdition: build.mutation<Edition, JoinRequest>({
      query: (body) => ({ method: 'POST', path: '/editions/join', body }),
    }),
    leaveEdition: build.mutation<null, { editionId: string; name: string }>({
      query: ({ editionId }) => ({ method: 'DELETE', path: `/editions/${editionId}/membership` }),
    }),
  }),
});
