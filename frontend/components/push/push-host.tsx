import type { ReactNode } from 'react';
import { useNotificationTaps } from '@/hooks/use-notification-taps';
import { usePushRegistration } from '@/hooks/use-push-registration';
import { useAppSelector } from '@/hooks/use-store';
import { selectOpenEdition } from '@/store/saved/editions';
import { PushOffer } from './push-offer';

/** Mounted once, for as long as someone is signed in. */
export function PushHost(): ReactNode {
  const edition = useAppSelector(selectOpenEdition);
  usePushRegistration();
  useNotificationTaps();

  return edition && <PushOffer edition={edition} />;
}
