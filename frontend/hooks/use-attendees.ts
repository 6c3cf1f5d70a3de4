import type { Attendee, AttendeeSearch } from '@wellmet/contract/attendees';
import { attendeesApi } from '@/store/api/attendees';
import { useOpenEdition } from './use-open-edition';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRefetchOnArrivals } from './use-refetch-on-arrivals';

export function useAttendees(search: AttendeeSearch): PagedList<Attendee> {
  const editionId = useOpenEdition().id;
  const attendees = usePagedList(attendeesApi.useAttendeesInfiniteQuery({ editionId, ...search }));
  useRefetchOnArrivals(attendees.refresh);
  return attendees;
}
