import type { Verdict } from '@wellmet/contract/check-in';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import { messageOf } from '@/store/api/failure';
import type { Decision } from '@/store/check-in/scanning';
import { showToast } from '@/store/toast';
import type { AppThunk } from '@/store/types';
import { useAppDispatch } from './use-store';

const HAPTICS: Record<Verdict, NotificationFeedbackType> = {
  'checked-in': NotificationFeedbackType.Success,
  'already-checked-in': NotificationFeedbackType.Warning,
  'not-registered': NotificationFeedbackType.Error,
  'no-access': NotificationFeedbackType.Error,
};

interface LatestDecision {
  shown: Decision | 'ready' | 'checking';
  show: (checkIn: AppThunk<Promise<Decision>>) => Promise<void>;
  clear: () => void;
}

/** What the door's banner shows. The last verdict goes at once, so nobody walks in on another's green. */
export function useDecision(): LatestDecision {
  const dispatch = useAppDispatch();
  const [shown, setShown] = useState<LatestDecision['shown']>('ready');
  const latestTurn = useRef(0);

  async function show(checkIn: AppThunk<Promise<Decision>>): Promise<void> {
    latestTurn.current += 1;
    const turn = latestTurn.current;
    setShown('checking');
    try {
      const decision = await dispatch(checkIn);
      // A slow answer must not replace the verdict of the person who is at the door by now.
      if (turn !== latestTurn.current) return;
      setShown(decision);
      void notificationAsync(HAPTICS[decision.result.verdict]);
    } catch (error) {
      if (turn === latestTurn.current) setShown('ready');
      dispatch(showToast({ message: messageOf(error) }));
    }
  }

  return { shown, show, clear: () => setShown('ready') };
}
