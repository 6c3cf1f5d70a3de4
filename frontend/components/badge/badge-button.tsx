import type { ReactNode } from 'react';

export function BadgeButton(): ReactNode {
  return null;
}
