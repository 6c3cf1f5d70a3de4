import { randomUUID } from 'node:crypto';
import { anAddress } from '../builders/accounts.ts';
import { EDITION_DETAILS } from '../builders/editions.ts';
import { AN_IMAGE } from '../builders/programme.ts';

const E = '/editions/:editionId';

const named = () => ({ name: 'A name' });
const sponsor = () => ({
  name: 'Acme',
  tier: 'gold',
  description: 'Pallets',
  url: 'https://a.example',
});
const session = ({ roomId }) => ({
  title: 'A talk',
  description: 'On pallets',
  startsAt: '2027-03-09T10:00:00Z',
  endsAt: '2027-03-09T11:00:00Z',
  roomId,
});

/**
 * Every route and socket event: who may call it, and how to make it a valid body from the ids of
 * `aFullEdition`. "Parties" are those whom the thing concerns, which no caller in the tests is.
 */
export const ROUTES: [route: string, audience: string, bodyOf?: (ids) => object][] = [
  ['GET /health', 'anyone'],
  ['POST /auth/request-code', 'anyone', () => ({ email: anAddress() })],
  ['POST /auth/verify', 'code holders', () => ({ email: anAddress(), code: '123456' })],
  ['POST /auth/sign-out', 'users'],

  ['GET /me', 'users'],
  [
    'PATCH /me',
    'users',
    () => ({ name: 'A', title: 'B', company: 'C', bio: 'D', visibility: 'public' }),
  ],
  ['DELETE /me', 'users'],
  ['PUT /me/photo', 'users', () => AN_IMAGE],
  ['DELETE /me/photo', 'users'],
  ['POST /me/connect-code', 'users'],
  ['PUT /me/push-token', 'users', () => ({ token: randomUUID(), platform: 'ios' })],
  ['DELETE /me/push-token', 'users'],
  ['GET /operator', 'users'],

  ['GET /editions', 'users'],
  ['POST /editions', 'users', () => EDITION_DETAILS],
  ['POST /editions/preview', 'users', ({ inviteCode }) => ({ inviteCode })],
  ['POST /editions/join', 'users not removed', ({ inviteCode }) => ({ inviteCode })],
  [`DELETE ${E}/membership`, 'members'],
  ['GET /invitations', 'users'],
  ['POST /invitations/:editionId/accept', 'members'],
  ['DELETE /invitations/:editionId', 'users'],
  ['GET /images/:imageId', 'members'],

  [`GET ${E}/interests`, 'members'],
  [`PUT ${E}/interests`, 'members', () => ({ interests: [] })],
  [`GET ${E}/suggestions`, 'members'],
  [`GET ${E}/people`, 'members'],
  [`GET ${E}/people/:userId`, 'members'],
  [`GET ${E}/hidden`, 'members'],
  [`PUT ${E}/hidden/:userId`, 'members', () => ({ note: 'Met' })],
  [`DELETE ${E}/hidden/:userId`, 'members'],
  [`POST ${E}/connections`, 'members', ({ userId }) => ({ userId, note: 'Coffee?' })],
  ['GET /connections', 'users'],
  ['POST /connections/:connectionId/accept', 'parties'],
  ['POST /connections/:connectionId/decline', 'parties'],
  ['GET /contacts', 'users'],
  ['PATCH /contacts/:userId', 'parties', () => ({ note: 'Call' })],
  ['DELETE /contacts/:userId', 'users'],
  ['GET /blocks', 'users'],
  ['PUT /blocks/:userId', 'members'],
  ['DELETE /blocks/:userId', 'users'],

  [`GET ${E}/agenda`, 'members'],
  [`GET ${E}/schedule`, 'members'],
  [`PUT ${E}/schedule/:sessionId`, 'members'],
  [`DELETE ${E}/schedule/:sessionId`, 'members'],
  [`GET ${E}/sponsors`, 'members'],
  [`PATCH ${E}`, 'organizers', () => EDITION_DETAILS],
  [`POST ${E}/invite-code`, 'organizers'],
  [`PUT ${E}/map`, 'organizers', () => AN_IMAGE],
  [`DELETE ${E}/map`, 'organizers'],
  [`GET ${E}/topics`, 'organizers'],
  [`POST ${E}/topics`, 'organizers', named],
  [`PATCH ${E}/topics/:topicId`, 'organizers', named],
  [`DELETE ${E}/topics/:topicId`, 'organizers'],
  [`POST ${E}/tracks`, 'organizers', named],
  [`PATCH ${E}/tracks/:trackId`, 'organizers', () => ({ name: 'Talks', color: '#112233' })],
  [`DELETE ${E}/tracks/:trackId`, 'organizers'],
  [`POST ${E}/rooms`, 'organizers', named],
  [`PATCH ${E}/rooms/:roomId`, 'organizers', named],
  [`DELETE ${E}/rooms/:roomId`, 'organizers'],
  [`POST ${E}/sessions`, 'organizers', session],
  [`PATCH ${E}/sessions/:sessionId`, 'organizers', session],
  [`DELETE ${E}/sessions/:sessionId`, 'organizers'],
  [`POST ${E}/sponsors`, 'organizers', sponsor],
  [`PATCH ${E}/sponsors/:sponsorId`, 'organizers', sponsor],
  [`DELETE ${E}/sponsors/:sponsorId`, 'organizers'],
  [`PUT ${E}/sponsors/:sponsorId/logo`, 'organizers', () => AN_IMAGE],
  [`DELETE ${E}/sponsors/:sponsorId/logo`, 'organizers'],

  [`GET ${E}/badge`, 'members'],
  [`GET ${E}/roster`, 'organizers'],
  [`POST ${E}/scans`, 'organizers', () => ({ scans: [] })],
  [`DELETE ${E}/scans/:scanId`, 'organizers'],
  [`GET ${E}/attendees`, 'organizers'],
  [`POST ${E}/attendees`, 'organizers', () => ({ email: anAddress(), name: 'A', company: 'B' })],
  [`PATCH ${E}/attendees/:attendeeId`, 'organizers', () => ({ role: 'organizer' })],
  [`DELETE ${E}/attendees/:attendeeId`, 'organizers'],
  [`PUT ${E}/sessions/:sessionId/access/:attendeeId`, 'organizers'],
  [`DELETE ${E}/sessions/:sessionId/access/:attendeeId`, 'organizers'],
  [`GET ${E}/metrics`, 'organizers'],
  [`POST ${E}/imports/attendees`, 'organizers', () => Buffer.from('a@example.com')],
  [`POST ${E}/imports/agenda`, 'organizers', () => Buffer.from('Title,Start,End')],
  [`GET ${E}/exports/attendees`, 'organizers'],
  [`GET ${E}/exports/attendance`, 'organizers'],
  [`GET ${E}/exports/session-check-ins`, 'organizers'],

  ['GET /threads', 'users'],
  ['GET /threads/:threadId/messages', 'members'],
  ['PUT /threads/:threadId/read', 'members', () => ({ seq: 1 })],
  [
    'EMIT message:send',
    'members',
    ({ threadId }) => ({ clientId: randomUUID(), threadType: 'channel', threadId, body: 'Hello' }),
  ],
  [`GET ${E}/channels`, 'members'],
  [`PUT ${E}/channels/:channelId/membership`, 'members'],
  [`DELETE ${E}/channels/:channelId/membership`, 'members'],
  [`POST ${E}/channels`, 'organizers', named],
  [`PATCH ${E}/channels/:channelId`, 'organizers', named],
  [`DELETE ${E}/messages/:messageId`, 'organizers'],
  ['POST /reports', 'members', ({ userId, editionId }) => ({ userId, editionId, note: 'Spam' })],
  [`GET ${E}/reports`, 'organizers'],
  [`POST ${E}/reports/:reportId/resolve`, 'organizers', () => ({ action: 'dismiss' })],

  [`GET ${E}/announcements`, 'members'],
  [`GET ${E}/announcements/:announcementId`, 'members'],
  [`POST ${E}/announcements`, 'organizers', () => ({ title: 'Lunch', body: 'Is served.' })],
  [`DELETE ${E}/announcements/:announcementId`, 'organizers'],
  [`GET ${E}/reach`, 'organizers'],
];
