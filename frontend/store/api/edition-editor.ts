import type { Topic } from '@wellmet/contract/edition-editor';
import type { Edition, EditionDetails } from '@wellmet/contract/editions';
import type { List } from '@wellmet/contract/fields';
import { api, copyEndpoint } from './base';
import { deleteFrom, saveTo, type ItemEdit, type ItemSave } from './item-edits';

export interface DetailsEdit {
  editionId: string;
  changes: Partial<EditionDetails>;
}

export const editionEditorApi = api.injectEndpoints({
  endpoints: (build) => ({
    editDetails: build.mutation<Edition, DetailsEdit>({
      query: ({ editionId, changes }) => ({
        method: 'PATCH',
        path: `/editions/${editionId}`,
        body: changes,
      }),
    }),
    replaceInviteCode: build.mutation<Edition, { editionId: string }>({
      query: ({ editionId }) => ({ method: 'POST', path: `/editions/${editionId}/invite-code` }),
    }),
    uploadMap: build.mutation<Edition, { editionId: string; bytes: Uint8Array }>({
      query: ({ editionId, bytes }) => ({
        method: 'PUT',
        path: `/editions/${editionId}/map`,
        body: bytes,
        patience: 'long',
      }),
    }),
    removeMap: build.mutation<null, { editionId: string }>({
      query: ({ editionId }) => ({ method: 'DELETE', path: `/editions/${editionId}/map` }),
    }),
    topics: copyEndpoint<List<Topic>>(build, (editionId) => `/editions/${editionId}/topics`),
    saveTopic: build.mutation<Topic, ItemSave<Topic>>({ query: saveTo('topics') }),
    deleteTopic: build.mutation<null, ItemEdit<Topic>>({ query: deleteFrom('topics') }),
  }),
});
