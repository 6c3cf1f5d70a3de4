import type { ReactNode } from 'react';
import { createFakePush } from './stand-ins/push';

export const devPush = createFakePush();

export function PushBanner(): ReactNode {
  return null;
}
