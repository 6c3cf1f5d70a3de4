import type { ReactNode } from 'react';

export function PushHost(): ReactNode {
  return null;
}
