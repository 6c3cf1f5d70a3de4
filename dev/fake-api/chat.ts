import type { FakeRoutes } from './routes.ts';

export const chatRoutes: FakeRoutes = {};
