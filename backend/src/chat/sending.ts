import type { Message, NewMessage } from '@wellmet/contract/chat';
import { joinChannel } from '../channels/queries.ts';
import { violatesKey } from '../db/failures.ts';
import { orNotFound, Refusal } from '../http/errors.ts';
import type { Live } from '../live/live.ts';
import { rooms } from '../live/rooms.ts';
import type { Parts } from '../parts.ts';
import { findSent, insertMessage } from './message-queries.ts';
import { findAccess, type ThreadAccess } from './thread-queries.ts';

function deliver({ io }: Live, thread: ThreadAccess, message: Message): void {
  const readers =
    thread.type === 'channel' ? rooms.edition(thread.editionId) : thread.pairIds.map(rooms.user);
  io.to(readers).except(thread.blockedIds.map(rooms.user)).emit('message:new', message);
}

/** Stores a message and delivers it, once however often it is sent. Gives its id. */
export async function sendMessage(
  { pool, live }: Parts,
  senderId: string,
  input: NewMessage,
): Promise<string> {
  // Before the checks: a message that was stored stays sent, even if the thread has closed since.
  const earlier = await findSent(pool, senderId, input.clientId);
  if (earlier) return earlier.id;

  const thread = orNotFound(await findAccess(pool, senderId, input.threadId));
  if (thread.type !== input.threadType) {
    throw new Refusal('invalid-input', `threadType: This is a ${thread.type} thread.`);
  }
  if (!thread.canPost) {
    throw new Refusal(thread.type === 'direct' ? 'not-connected' : 'channel-archived');
  }
  if (thread.type === 'channel' && !thread.hasJoined) {
    await joinChannel(pool, senderId, thread.id);
    live.tellUsers([senderId], 'inbox');
  }

  try {
    const message = await insertMessage(pool, senderId, input);
    deliver(live, thread, message);
    return message.id;
  } catch (error) {
    if (!violatesKey(error, 'messages_sender_id_client_id_key')) throw error;
    // A retry on a new socket raced the first try, and the winner delivers it.
    return orNotFound(await findSent(pool, senderId, input.clientId)).id;
  }
}
