import type { ReactNode } from 'react';

export function ChannelsPane(): ReactNode {
  return null;
}
