import type { Router } from 'express';
import { accountRoutes } from './accounts/routes.ts';
import { agendaRoutes } from './agenda/routes.ts';
import { announcementRoutes } from './announcements/routes.ts';
import { attendeeRoutes } from './attendees/routes.ts';
import { startSignInSweeper } from './auth/sweeper.ts';
import { blockRoutes } from './blocks/routes.ts';
import { channelRoutes } from './channels/routes.ts';
import { chatRoutes } from './chat/routes.ts';
import { handleChat } from './chat/socket.ts';
import { checkInRoutes } from './check-in/routes.ts';
import { connectionRoutes } from './connections/routes.ts';
import { contactRoutes } from './contacts/routes.ts';
import { editionEditorRoutes } from './edition-editor/routes.ts';
import { editionRoutes } from './editions/routes.ts';
import { exportRoutes } from './exports/routes.ts';
import { imageRoutes } from './images/routes.ts';
import { importRoutes } from './imports/routes.ts';
import { interestRoutes } from './interests/routes.ts';
import { invitationRoutes } from './invitations/routes.ts';
import { startInvitationWorker } from './invitations/worker.ts';
import type { PhoneSocket } from './live/socket-server.ts';
import { metricsRoutes } from './metrics/routes.ts';
import type { Parts } from './parts.ts';
import { peopleRoutes } from './people/routes.ts';
import { pushRoutes } from './push/routes.ts';
import { startPushWorker } from './push/worker.ts';
import { reportRoutes } from './reports/routes.ts';
import { sponsorRoutes } from './sponsors/routes.ts';
import { suggestionRoutes } from './suggestions/routes.ts';
import { syncRoutes } from './sync/routes.ts';

/** Every route in this list is behind the sign-in check. Express tries them in order, so the busiest go first. */
export const SIGNED_IN_ROUTES: ((parts: Parts) => Router)[] = [
  syncRoutes,
  editionRoutes,
  pushRoutes,
  chatRoutes,
  agendaRoutes,
  accountRoutes,
  imageRoutes,
  interestRoutes,
  suggestionRoutes,
  peopleRoutes,
  connectionRoutes,
  contactRoutes,
  blockRoutes,
  sponsorRoutes,
  editionEditorRoutes,
  checkInRoutes,
  attendeeRoutes,
  invitationRoutes,
  metricsRoutes,
  channelRoutes,
  reportRoutes,
  announcementRoutes,
  importRoutes,
  exportRoutes,
];

export const SOCKET_HANDLERS: ((parts: Parts) => (socket: PhoneSocket) => void)[] = [handleChat];

export const WORKERS: ((parts: Parts) => Promise<void>)[] = [
  startSignInSweeper,
  startInvitationWorker,
  startPushWorker,
];
