import type { NewReport, Operator, Report, ReportAction } from '@wellmet/contract/reports';
import { api, pagedEndpoint } from './base';

interface Resolution {
  editionId: string;
  reportId: string;
  action: ReportAction;
}

export const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    operator: build.query<Operator, undefined>({ query: () => ({ path: '/operator' }) }),
    sendReport: build.mutation<null, NewReport>({
      query: (body) => ({ method: 'POST', path: '/reports', body }),
    }),
    reports: pagedEndpoint<Report, string>(build, 'reports', (editionId) => ({
      path: `/editions/${editionId}/reports`,
    })),
    resolveReport: build.mutation<null, Resolution>({
      query: ({ editionId, reportId, action }) => ({
        method: 'POST',
        path: `/editions/${editionId}/reports/${reportId}/resolve`,
        body: { action },
      }),
      invalidatesTags: ['reports'],
    }),
  }),
});
