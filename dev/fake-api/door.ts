import type { FakeRoutes } from './routes.ts';

export const doorRoutes: FakeRoutes = {};
