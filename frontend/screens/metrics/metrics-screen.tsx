import type { ReactNode } from 'react';

export function MetricsScreen(): ReactNode {
  return null;
}
