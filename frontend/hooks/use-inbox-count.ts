import { selectIncomingRequests } from '@/store/selectors/connections';
import { selectUnreadCount } from '@/store/selectors/inbox';
import { useAppSelector } from './use-store';

/** The number on Inbox's tab. */
export function useInboxCount(): number {
  return useAppSelector(selectIncomingRequests).length + useAppSelector(selectUnreadCount);
}
