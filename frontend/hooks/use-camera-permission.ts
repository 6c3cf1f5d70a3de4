import { useEffect, useRef, useState } from 'react';
import type { CameraPermission } from '@/services/scanner';
import { useIsInFront } from './use-is-in-front';
import { useServices } from './use-services';

/**
 * Asks when the scanner opens, since on Android an earlier "no" or "only this time" is not final.
 * After that it only looks, whenever the person comes back from the question or from Settings.
 */
export function useCameraPermission(): CameraPermission {
  const { scanner } = useServices();
  const isInFront = useIsInFront();
  const [permission, setPermission] = useState<CameraPermission>('undetermined');
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!isInFront) return;
    const settle = hasAsked.current ? scanner.checkPermission : scanner.askPermission;
    hasAsked.current = true;
    void settle().then(setPermission);
  }, [scanner, isInFront]);

  return permission;
}
