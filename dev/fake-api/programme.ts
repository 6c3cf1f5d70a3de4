import type { Agenda } from '@wellmet/contract/agenda';
import type { FakeRoutes } from './routes.ts';

const NO_AGENDA: Agenda = { sessions: [], rooms: [], tracks: [], map: null, timezone: 'UTC' };

export const programmeRoutes: FakeRoutes = {
  'GET /editions/:editionId/agenda': () => NO_AGENDA,
  'GET /editions/:editionId/schedule': () => ({ items: [] }),
  'GET /editions/:editionId/sponsors': () => ({ items: [] }),
  'GET /editions/:editionId/topics': () => ({ items: [] }),
};
