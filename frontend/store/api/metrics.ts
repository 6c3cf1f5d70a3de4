import type { Metrics } from '@wellmet/contract/metrics';
import { api } from './base';

export const metricsApi = api.injectEndpoints({
  endpoints: (build) => ({
    metrics: build.query<Metrics, string>({
      query: (editionId) => ({ path: `/editions/${editionId}/metrics` }),
      providesTags: ['metrics'],
    }),
  }),
});
