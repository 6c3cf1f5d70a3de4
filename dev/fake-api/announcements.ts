import type { Reach } from '@wellmet/contract/announcements';
import type { FakeRoutes } from './routes.ts';

export const announcementRoutes: FakeRoutes = {
  'GET /editions/:editionId/announcements': () => ({ items: [] }),
  'GET /editions/:editionId/reach': ({ data }): Reach => ({
    people: data.members.length + 1,
    peopleWithPush: 0,
    isPushSetUp: false,
  }),
  'PUT /me/push-token': () => undefined,
  'DELETE /me/push-token': () => undefined,
};
