import type { ReactNode } from 'react';

export function AttendeesScreen(): ReactNode {
  return null;
}
