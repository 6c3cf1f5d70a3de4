import type { List } from '@wellmet/contract/fields';
import type { Sponsor } from '@wellmet/contract/sponsors';
import { api, copyEndpoint } from './base';
import { deleteFrom, saveTo, type ItemEdit, type ItemSave } from './item-edits';

function logoPath({ editionId, item }: ItemEdit<Sponsor>): string {
  return `/editions/${editionId}/sponsors/${item.id}/logo`;
}

export const sponsorsApi = api.injectEndpoints({
  endpoints: (build) => ({
    sponsors: copyEndpoint<List<Sponsor>>(build, (editionId) => `/editions/${editionId}/sponsors`),
    saveSponsor: build.mutation<Sponsor, ItemSave<Sponsor>>({ query: saveTo('sponsors') }),
    deleteSponsor: build.mutation<null, ItemEdit<Sponsor>>({ query: deleteFrom('sponsors') }),
    uploadLogo: build.mutation<Sponsor, ItemEdit<Sponsor> & { bytes: Uint8Array }>({
      query: (logo) => ({
        method: 'PUT',
        path: logoPath(logo),
        body: logo.bytes,
        patience: 'long',
      }),
    }),
    removeLogo: build.mutation<null, ItemEdit<Sponsor>>({
      query: (edit) => ({ method: 'DELETE', path: logoPath(edit) }),
    }),
  }),
});
