import type { FakeRoutes } from './routes.ts';

export const announcementRoutes: FakeRoutes = {};
