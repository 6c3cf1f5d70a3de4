import type { Columns, ImportKind, ImportReport } from '@wellmet/contract/imports';
import { api } from './base';

/** A file or pasted text, with the organizer's corrections to how it is read. */
export interface ImportSource {
  /** Absent for pasted text. */
  filename?: string;
  bytes: Uint8Array;
  sheet?: string;
  columns?: Columns;
}

interface ImportCall extends ImportSource {
  editionId: string;
  kind: ImportKind;
  preview: boolean;
}

export const importsApi = api.injectEndpoints({
  endpoints: (build) => ({
    importFile: build.mutation<ImportReport, ImportCall>({
      query: ({ editionId, kind, preview, filename, bytes, sheet, columns = {} }) => ({
        method: 'POST',
        path: `/editions/${editionId}/imports/${kind}`,
        params: { filename, sheet, preview: String(preview), columns: JSON.stringify(columns) },
        body: bytes,
        patience: 'long',
      }),
    }),
  }),
});
