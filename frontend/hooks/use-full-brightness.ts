import { useEffect } from 'react';
import { useIsInFront } from './use-is-in-front';
import { useServices } from './use-services';

// Changes take turns. Turning up again before the screen is back would take full for its old level.
let latestChange: Promise<unknown> = Promise.resolve();

/** Keeps the screen at full brightness for as long as this screen is in front. */
export function useFullBrightness(): void {
  const { brightness } = useServices();
  const isInFront = useIsInFront();

  useEffect(() => {
    if (!isInFront) return;
    // A phone that refuses still shows the badge.
    const maximized = latestChange.then(brightness.maximize).catch(() => undefined);
    return () => {
      latestChange = maximized.then((restore) => restore?.()).catch(() => undefined);
    };
  }, [brightness, isInFront]);
}
