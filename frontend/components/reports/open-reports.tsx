import type { ReactNode } from 'react';

export function OpenReports(): ReactNode {
  return null;
}
