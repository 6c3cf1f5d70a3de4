import type { FakeRoutes } from './routes.ts';

export const programmeRoutes: FakeRoutes = {};
