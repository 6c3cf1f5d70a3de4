import type { ReactNode } from 'react';

export function ManageScreen(): ReactNode {
  return null;
}
