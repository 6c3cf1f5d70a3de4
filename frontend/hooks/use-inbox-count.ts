import { selectIncomingRequests } from '@/store/selectors/connections';
import { useAppSelector } from './use-store';

/** The number on Inbox's tab. */
export function useInboxCount(): number {
  return useAppSelector(selectIncomingRequests).length;
}
