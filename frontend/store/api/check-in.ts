import type { Scan, ScanResult } from '@wellmet/contract/check-in';
import type { RosterUpdate } from '@wellmet/contract/check-in-roster';
import type { List } from '@wellmet/contract/fields';
import type { DoorScan } from '../check-in/door-list';
import { api, copyEndpoint } from './base';

export const checkInApi = api.injectEndpoints({
  endpoints: (build) => ({
    roster: copyEndpoint<RosterUpdate>(build, (editionId) => `/editions/${editionId}/roster`),
    sendScans: build.mutation<ScanResult[], { editionId: string; scans: Scan[] }>({
      query: ({ editionId, scans }) => ({
        method: 'POST',
        path: `/editions/${editionId}/scans`,
        body: { scans },
      }),
      transformResponse: ({ items }: List<ScanResult>) => items,
    }),
    undoScan: build.mutation<null, DoorScan>({
      query: ({ editionId, scan }) => ({
        method: 'DELETE',
        path: `/editions/${editionId}/scans/${scan.id}`,
      }),
    }),
  }),
});
