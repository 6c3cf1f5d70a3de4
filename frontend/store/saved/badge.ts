import type { Badge } from '@wellmet/contract/check-in';
import { badgeApi } from '../api/badge';
import { savedCopy } from './copy';

/** Kept for every edition, so that a badge that was never opened still works at the door. */
export const savedBadge = savedCopy<Badge>({
  // Never rename this one: an app that updates while offline would lose its badges.
  name: 'badge',
  endpoint: badgeApi.endpoints.badge,
  scope: 'every-edition',
  syncedAs: 'badge',
  storage: 'small',
  refreshOn: ['badge'],
});
