import type { ReactNode } from 'react';

export function ExportChip(): ReactNode {
  return null;
}
