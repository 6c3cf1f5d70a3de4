import type { Session } from '@wellmet/contract/agenda';
import { selectScheduledIds } from '@/store/selectors/agenda';
import { changeSchedule } from '@/store/writes/agenda';
import { useOpenEdition } from './use-open-edition';
import { useAppDispatch, useAppSelector } from './use-store';

/** Whether one session is in "My schedule". A change to any other re-renders nothing. */
export function useScheduled({ id, title }: Session): { isSaved: boolean; toggle: () => void } {
  const dispatch = useAppDispatch();
  const editionId = useOpenEdition().id;
  const isSaved = useAppSelector((state) => selectScheduledIds(state).has(id));

  return {
    isSaved,
    toggle() {
      dispatch(changeSchedule.queue({ editionId, sessionId: id, title, isSaved: !isSaved }));
    },
  };
}
