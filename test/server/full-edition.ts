import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { ERRORS } from '@wellmet/contract/errors';
import { aStranger } from '../builders/accounts.ts';
import { anAnnouncement } from '../builders/announcements.ts';
import { aSharedChannel, reportsOf, say } from '../builders/chat.ts';
import { attendeeIdOf } from '../builders/door.ts';
import { ask } from '../builders/networking.ts';
import { aMap, aSession, aSponsor, aTrack } from '../builders/programme.ts';
import { aSocket } from './sockets.ts';

/** An edition with one of everything, and their ids under the names that routes give them. */
export async function aFullEdition() {
  const { edition, rita, marta, general } = await aSharedChannel();
  const session = await aSession(edition);
  await rita.post('/reports').send({ userId: marta.id, editionId: edition.id });

  const ids = {
    editionId: edition.id,
    inviteCode: edition.inviteCode,
    userId: marta.id,
    attendeeId: await attendeeIdOf(marta, edition),
    connectionId: (await ask(rita, marta, edition)).body.id,
    topicId: (await edition.organizer.get(`${edition.path}/topics`)).body.items[0].id,
    sessionId: session.id,
    roomId: session.roomId,
    trackId: (await aTrack(edition)).id,
    sponsorId: (await aSponsor(edition)).id,
    imageId: (await aMap(edition)).split('/').at(-1),
    scanId: randomUUID(),
    threadId: general.threadId,
    channelId: general.id,
    messageId: await say(marta, general, 'Hello'),
    reportId: (await reportsOf(edition))[0].id,
    announcementId: (await anAnnouncement(edition)).id,
  };
  return { edition, ids };
}

async function emit(user, event, body) {
  const socket = aSocket(user?.token);
  const turnedAway = once(socket, 'connect_error').then(([error]) => ({
    error: { code: error.message },
  }));
  const answer = await Promise.race([turnedAway, socket.emitWithAck(event, body)]);
  return { status: answer.error ? ERRORS[answer.error.code][0] : 200, body: answer };
}

/** Calls a route of the table as this user, or as a stranger. A socket event answers alike. */
export function callRoute(user, route: string, ids: object, body?: unknown) {
  const [method, pattern] = route.split(' ');
  if (method === 'EMIT') return emit(user, pattern, body);
  const path = pattern.replace(/:(\w+)/g, (_match, name) => ids[name]);
  return (user ?? aStranger())[method.toLowerCase()](path).send(body);
}
