import type { ExportKind, ExportRow } from '@wellmet/contract/exports';
import type { List } from '@wellmet/contract/fields';
import { api } from './base';

export const exportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, because an untracked one keeps its answer, full of addresses, out of the store.
    exportRows: build.mutation<List<ExportRow>, { editionId: string; kind: ExportKind }>({
      query: ({ editionId, kind }) => ({
        path: `/editions/${editionId}/exports/${kind}`,
        patience: 'long',
      }),
    }),
  }),
});
