import { randomUUID } from 'node:crypto';
import type { Channel, Thread } from '@wellmet/contract/channels';
import type { Message, NewMessage, ThreadType } from '@wellmet/contract/chat';
import type { Report } from '@wellmet/contract/reports';
import { io } from 'socket.io-client';
import { serverUrl, type TestUser, type UserTraits } from './accounts.ts';
import type { TestEdition } from './editions.ts';
import { aConnectedPair, aMatchedPair } from './networking.ts';

export interface TestThread {
  id: string;
  type: ThreadType;
}

export const openSocket = (token?: string) =>
  io(serverUrl(), {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });

export function aMessage(thread: TestThread, body = 'Hello'): NewMessage {
  return { clientId: randomUUID(), threadType: thread.type, threadId: thread.id, body };
}

/** Sends each text in turn, and gives the id of the last. A refusal throws. */
export async function say(user: TestUser, thread: TestThread, ...bodies: string[]) {
  const socket = openSocket(user.token);
  const sends = bodies.map((body) => socket.emitWithAck('message:send', aMessage(thread, body)));
  const answers = await Promise.all(sends).finally(() => socket.close());
  const refused = answers.find(({ error }) => error);
  if (refused) throw new Error(refused.error.message);
  return answers.at(-1).id as string;
}

/** "Message 1" and so on. */
export const numbered = (count: number, word = 'Message') =>
  Array.from({ length: count }, (_, index) => `${word} ${index + 1}`);

const withPath = (channel: Channel) => ({
  ...channel,
  path: `/editions/${channel.editionId}/channels/${channel.id}`,
});

export async function aChannel({ organizer, path }: TestEdition, name = 'Cold chain') {
  return withPath((await organizer.post(`${path}/channels`).send({ name }).expect(201)).body);
}

export async function generalOf({ organizer, path }: TestEdition) {
  return withPath((await organizer.get(`${path}/channels`).expect(200)).body.items[0]);
}

/** Rita and Marta, who are contacts, and their direct thread. */
export async function aDirectThread(martasTraits: UserTraits = {}) {
  const { threadId, ...pair } = await aConnectedPair(martasTraits);
  return { ...pair, thread: { id: threadId, type: 'direct' as const } };
}

/** Rita and Marta, who are not contacts, and the General channel that both are in. */
export async function aSharedChannel(martasTraits: UserTraits = {}) {
  const pair = await aMatchedPair(martasTraits);
  return { ...pair, general: await generalOf(pair.edition) };
}

export async function threadAsSeenBy(user: TestUser, { id }: TestThread) {
  const threads: Thread[] = (await user.get('/threads').expect(200)).body.items;
  return threads.find((thread) => thread.id === id);
}

/** Follows every page, and gives the messages oldest first. */
export async function messagesIn(user: TestUser, { id }: TestThread, after = 0) {
  const messages: Message[] = [];
  let cursor;
  do {
    const { body } = await user.get(`/threads/${id}/messages`).query({ after, cursor }).expect(200);
    messages.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return messages.reverse();
}

export const bodiesOf = (messages: Message[]) => messages.map(({ body }) => body);

export async function reportsOf({ organizer, path }: TestEdition): Promise<Report[]> {
  return (await organizer.get(`${path}/reports`).expect(200)).body.items;
}
