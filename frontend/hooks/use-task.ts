import { useRef, useState } from 'react';
import { messageOf } from '@/store/api/failure';

interface Task<Arguments extends unknown[]> {
  /** Does nothing while an earlier run is under way, so a double tap acts once. */
  run: (...args: Arguments) => Promise<void>;
  isRunning: boolean;
  /** The sentence for the last run's failure. */
  error?: string;
}

/** For an action that the person waits for, such as one that needs a connection. */
export function useTask<Arguments extends unknown[]>(
  work: (...args: Arguments) => Promise<unknown>,
): Task<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<string>();
  // State would lag behind two taps in the same frame.
  const isUnderWay = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setIsRunning(true);
    setError(undefined);
    await work(...args).catch((failure: unknown) => setError(messageOf(failure)));
    isUnderWay.current = false;
    setIsRunning(false);
  }

  return { run, isRunning, error };
}
