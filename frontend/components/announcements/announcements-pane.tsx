import type { ReactNode } from 'react';

export function AnnouncementsPane(): ReactNode {
  return null;
}
