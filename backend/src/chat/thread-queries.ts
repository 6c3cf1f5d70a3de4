import type { DirectThread, ThreadVersion } from '@wellmet/contract/chat';
import { allRows, firstRow, prepared, type Db } from '../db/query.ts';
import { EDITION_SUMMARY_JSON } from '../editions/queries.ts';
import {
  BLOCKED_WITH_VIEWER,
  HAS_TIE_TO_VIEWER,
  nameOnlyPerson,
  SEEN_BY_VIEWER,
} from '../people/who-sees-what.ts';
import {
  MESSAGE_COLUMNS,
  READERS_COLUMNS,
  SENDER_IS_NOT_BLOCKED,
  type Readers,
} from './message-queries.ts';

// Like those of who-sees-what.ts, these fragments take the viewer's id as $1.
const OTHER_ID = `CASE WHEN threads.first_user_id = $1
  THEN threads.second_user_id ELSE threads.first_user_id END`;

const IS_VIEWERS_DIRECT_THREAD = `(
  $1 IN (threads.first_user_id, threads.second_user_id)
  AND (${OTHER_ID} = ANY (${BLOCKED_WITH_VIEWER})) IS NOT TRUE
)`;

const CONNECTED_AT = `(
  SELECT accepted_at FROM connections
  WHERE least(requester_id, addressee_id) = threads.first_user_id
    AND greatest(requester_id, addressee_id) = threads.second_user_id
)`;

const READ_SEQ = `coalesce(
  (SELECT seq FROM thread_reads WHERE user_id = $1 AND thread_id = threads.id), 0
)`;

export const VIEWER_HAS_JOINED = `EXISTS (
  SELECT FROM channel_members WHERE user_id = $1 AND channel_id = threads.id
)`;

/** The contract's ThreadSummary, for a query on `threads`. */
export const THREAD_SUMMARY_COLUMNS = `threads.id, threads.last_seq AS "lastSeq", threads.revision,
  ${READ_SEQ} AS "readSeq",
  (
    SELECT to_json(latest) FROM (
      SELECT ${MESSAGE_COLUMNS} FROM messages
      WHERE thread_id = threads.id AND NOT removed AND ${SENDER_IS_NOT_BLOCKED}
      ORDER BY seq DESC LIMIT 1
    ) latest
  ) AS "lastMessage",
  (
    SELECT count(*) FROM (
      SELECT FROM messages
      WHERE thread_id = threads.id AND seq > ${READ_SEQ} AND sender_id IS DISTINCT FROM $1
        AND NOT removed AND ${SENDER_IS_NOT_BLOCKED}
        AND (threads.type = 'direct' OR ${VIEWER_HAS_JOINED})
      ORDER BY seq LIMIT 100
    ) unread
  ) AS unread`;

/** The user's direct threads: one for each contact, and those of past contacts that hold messages. */
export function listDirectThreads(db: Db, userId: string): Promise<DirectThread[]> {
  return allRows<DirectThread>(
    db,
    prepared(`SELECT ${THREAD_SUMMARY_COLUMNS}, threads.type, ${CONNECTED_AT} AS "connectedAt",
         ${EDITION_SUMMARY_JSON} AS "editionMet",
         (
           SELECT CASE WHEN ${HAS_TIE_TO_VIEWER}
             THEN seen.person ELSE ${nameOnlyPerson('seen.id', 'seen.name')} END
           FROM ${SEEN_BY_VIEWER} seen WHERE seen.id = ${OTHER_ID}
         ) AS person
       FROM threads JOIN editions ON editions.id = threads.edition_id
       WHERE ${IS_VIEWERS_DIRECT_THREAD}
         AND (threads.last_seq > 0 OR ${CONNECTED_AT} IS NOT NULL)
       ORDER BY threads.id`),
    [userId],
  );
}

export interface ThreadAccess extends ThreadVersion, Readers {
  id: string;
  canPost: boolean;
  hasJoined: boolean;
  /** Those who must not receive the user's posts. */
  blockedIds: string[];
}

/** What the user may do in a thread. Gives nothing if they may not even read it. */
export function findAccess(
  db: Db,
  userId: string,
  threadId: string,
): Promise<ThreadAccess | undefined> {
  return firstRow<ThreadAccess>(
    db,
    prepared(`SELECT threads.id, threads.last_seq AS "lastSeq", threads.revision, ${READERS_COLUMNS},
         CASE threads.type
           WHEN 'direct' THEN ${CONNECTED_AT} IS NOT NULL ELSE NOT channels.archived
         END AS "canPost",
         ${VIEWER_HAS_JOINED} AS "hasJoined", ${BLOCKED_WITH_VIEWER} AS "blockedIds"
       FROM threads LEFT JOIN channels ON channels.id = threads.id
       WHERE threads.id = $2 AND (
         ${IS_VIEWERS_DIRECT_THREAD}
         OR EXISTS (SELECT FROM memberships WHERE user_id = $1 AND edition_id = channels.edition_id)
       )`),
    [userId, threadId],
  );
}

/** The mark never moves back, nor past the thread's end. Without a seq, it goes to the end. */
export async function markRead(
  db: Db,
  userId: string,
  threadId: string,
  seq?: number,
): Promise<void> {
  await db.query(
    `INSERT INTO thread_reads (user_id, thread_id, seq)
     SELECT $1, id, least($3, last_seq) FROM threads WHERE id = $2
     ON CONFLICT (user_id, thread_id) DO UPDATE SET seq = greatest(thread_reads.seq, excluded.seq)`,
    [userId, threadId, seq],
  );
}
