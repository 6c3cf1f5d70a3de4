import { useEffect, useEffectEvent } from 'react';
import { selectDoorList } from '@/store/selectors/check-in';
import { useIsInFront } from './use-is-in-front';
import { useAppSelector } from './use-store';

/**
 * Keeps a live query in step as people join and check in. Tabs stay mounted, so it does that only
 * while the screen is in front: a phone that is scanning asks for nothing else.
 */
export function useRefetchOnArrivals(refetch: () => unknown): void {
  const isInFront = useIsInFront();
  const doorList = useAppSelector((state) => (isInFront ? selectDoorList(state) : undefined));
  const refetchNow = useEffectEvent(refetch);

  useEffect(() => {
    if (doorList) refetchNow();
  }, [doorList]);
}
