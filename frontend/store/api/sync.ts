import type { SyncAnswer } from '@wellmet/contract/sync';
import { api, type CopyRequest } from './base';

export const syncApi = api.injectEndpoints({
  endpoints: (build) => ({
    sync: build.mutation<SyncAnswer, (CopyRequest & { name?: string })[]>({
      query: (copies) => ({ method: 'POST', path: '/sync', body: { copies } }),
    }),
  }),
});
