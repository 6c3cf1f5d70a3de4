import type { Report } from '@wellmet/contract/reports';
import { reportsApi } from '@/store/api/reports';
import { useOpenEdition } from './use-open-edition';
import { usePagedList, type PagedList } from './use-paged-list';

/** The open edition's open reports, oldest first. For its organizers. */
export function useReports(): PagedList<Report> {
  return usePagedList(reportsApi.useReportsInfiniteQuery(useOpenEdition().id));
}
