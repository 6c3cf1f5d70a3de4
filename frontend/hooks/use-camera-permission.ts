import { useEffect, useState } from 'react';
import type { CameraPermission, Scanner } from '@/services/scanner';
import { useIsInFront } from './use-is-in-front';
import { useServices } from './use-services';

async function settlePermission(scanner: Scanner): Promise<CameraPermission> {
  const permission = await scanner.checkPermission();
  return permission === 'undetermined' ? scanner.askPermission() : permission;
}

/** Asks the first time, and looks again whenever the person comes back, as from Settings. */
export function useCameraPermission(): CameraPermission {
  const { scanner } = useServices();
  const isInFront = useIsInFront();
  const [permission, setPermission] = useState<CameraPermission>('undetermined');

  useEffect(() => {
    if (isInFront) void settlePermission(scanner).then(setPermission);
  }, [scanner, isInFront]);

  return permission;
}
