import type { Router } from 'express';
import { accountRoutes } from './accounts/routes.ts';
import { startSignInSweeper } from './auth/sweeper.ts';
import { blockRoutes } from './blocks/routes.ts';
import { connectionRoutes } from './connections/routes.ts';
import { contactRoutes } from './contacts/routes.ts';
import { editionRoutes } from './editions/routes.ts';
import { imageRoutes } from './images/routes.ts';
import { interestRoutes } from './interests/routes.ts';
import type { PhoneSocket } from './live/socket-server.ts';
import type { Parts } from './parts.ts';
import { peopleRoutes } from './people/routes.ts';
import { suggestionRoutes } from './suggestions/routes.ts';

/** Every route in this list is behind the sign-in check. */
export const SIGNED_IN_ROUTES: ((parts: Parts) => Router)[] = [
  accountRoutes,
  editionRoutes,
  imageRoutes,
  interestRoutes,
  suggestionRoutes,
  peopleRoutes,
  connectionRoutes,
  contactRoutes,
  blockRoutes,
];

export const SOCKET_HANDLERS: ((parts: Parts, socket: PhoneSocket) => void)[] = [];

export const WORKERS: ((parts: Parts) => Promise<void>)[] = [startSignInSweeper];
