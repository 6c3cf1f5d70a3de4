import type { Attendee } from '@wellmet/contract/attendees';
import type { Badge } from '@wellmet/contract/check-in';
import type { RosterUpdate } from '@wellmet/contract/check-in-roster';
import type { Page } from '@wellmet/contract/fields';
import type { Metrics } from '@wellmet/contract/metrics';
import type { FakeRoutes } from './routes.ts';

export const doorRoutes: FakeRoutes = {
  'GET /invitations': () => ({ items: [] }),
  'GET /editions/:editionId/badge': ({ data }): Badge => ({
    badgeToken: data.me.id.replace(/-/g, ''),
    checkedInAt: null,
    allowedSessionIds: [],
  }),
  'GET /editions/:editionId/roster': (): RosterUpdate => ({
    version: 'empty',
    isWhole: true,
    people: [],
    voidedBadgeHashes: [],
  }),
  'GET /editions/:editionId/attendees': (): Page<Attendee> => ({ items: [], nextCursor: null }),
  'GET /editions/:editionId/metrics': (): Metrics => ({
    registered: 1,
    invited: 0,
    checkedIn: 0,
    checkInsPerHour: [],
    sessions: [],
    connectionsMade: 0,
    messagesSent: 0,
  }),
};
