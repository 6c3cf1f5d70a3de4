import type { Message, NewMessage, ThreadType } from '@wellmet/contract/chat';
import { allRows, asInstant, firstRow, onlyRow, prepared, type Db } from '../db/query.ts';
import { BLOCKED_WITH_VIEWER, SEEN_BY_VIEWER } from '../people/who-sees-what.ts';

/** The contract's Message as the viewer ($1) sees it, from `messages` and `threads`. */
export const MESSAGE_COLUMNS = `messages.id, threads.id AS "threadId", threads.type AS "threadType",
  messages.seq, messages.sender_id AS "senderId", messages.body, messages.removed,
  messages.client_id AS "clientId",
  ${asInstant('messages.sent_at')} AS "sentAt",
  (
    SELECT CASE WHEN seen.shows_profile AND threads.type = 'channel'
      THEN json_build_object(
        'name', seen.name, 'photoUrl', seen.person -> 'photoUrl', 'nameOnly', false)
      ELSE json_build_object('name', seen.name, 'photoUrl', NULL, 'nameOnly', true)
    END
    FROM ${SEEN_BY_VIEWER} seen WHERE seen.id = messages.sender_id
  ) AS sender`;

export const SENDER_IS_NOT_BLOCKED = `(
  messages.sender_id IS NULL OR messages.sender_id <> ALL (${BLOCKED_WITH_VIEWER})
)`;

/** A channel is read by its edition's members, and a direct thread by its pair. */
export interface Readers {
  type: ThreadType;
  editionId: string;
  pairIds: string[];
}

export const READERS_COLUMNS = `threads.type, threads.edition_id AS "editionId",
  array_remove(ARRAY[threads.first_user_id, threads.second_user_id], NULL) AS "pairIds"`;

/** The newest messages between two seqs, newest first. */
export function listMessages(
  db: Db,
  viewerId: string,
  threadId: string,
  range: { after: number; before: number; limit: number },
): Promise<Message[]> {
  return allRows<Message>(
    db,
    prepared(`SELECT ${MESSAGE_COLUMNS}
     FROM messages JOIN threads ON threads.id = messages.thread_id
     WHERE thread_id = $2 AND seq > $3 AND seq < $4 AND ${SENDER_IS_NOT_BLOCKED}
     ORDER BY seq DESC LIMIT $5`),
    [viewerId, threadId, range.after, range.before, range.limit],
  );
}

export function findSent(
  db: Db,
  senderId: string,
  clientId: string,
): Promise<{ id: string } | undefined> {
  return firstRow(db, prepared('SELECT id FROM messages WHERE sender_id = $1 AND client_id = $2'), [
    senderId,
    clientId,
  ]);
}

export function findMessage(db: Db, messageId: string): Promise<{ threadId: string } | undefined> {
  return firstRow(db, 'SELECT thread_id AS "threadId" FROM messages WHERE id = $1', [messageId]);
}

/**
 * The thread's row stays locked until the commit, so messages become visible in the order of
 * their seqs. The result goes to every reader, so it is built for no viewer in particular.
 */
export function insertMessage(
  db: Db,
  senderId: string,
  message: Omit<NewMessage, 'threadType'>,
): Promise<Message> {
  return onlyRow<Message>(
    db,
    prepared(`WITH counted AS (
         UPDATE threads SET last_seq = last_seq + 1 WHERE id = $2 RETURNING id, type, last_seq
       ),
       stored AS (
         INSERT INTO messages (thread_id, seq, sender_id, client_id, body)
         SELECT id, last_seq, $3, $4, $5 FROM counted RETURNING *
       )
       SELECT ${MESSAGE_COLUMNS} FROM stored messages, counted threads`),
    [null, message.threadId, senderId, message.clientId, message.body],
  );
}

/** Erases a message's text. Gives the thread's readers, unless it was removed already. */
export function markRemoved(db: Db, messageId: string): Promise<Readers | undefined> {
  return firstRow(
    db,
    `WITH erased AS (
       UPDATE messages SET removed = true, body = '' WHERE id = $1 AND NOT removed
       RETURNING thread_id
     )
     UPDATE threads SET revision = revision + 1 FROM erased WHERE threads.id = erased.thread_id
     RETURNING ${READERS_COLUMNS}`,
    [messageId],
  );
}
