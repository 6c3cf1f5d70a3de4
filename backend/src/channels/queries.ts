import type { Channel, ChannelChanges, NewChannel, Post } from '@wellmet/contract/channels';
import { markRead, THREAD_SUMMARY_COLUMNS, VIEWER_HAS_JOINED } from '../chat/thread-queries.ts';
import { allRows, onlyRow, prepared, type Db } from '../db/query.ts';
import { PAGE_LIMIT } from '../http/paging.ts';
import type { Member } from '../memberships/queries.ts';

/** The channels of all the user's editions, General first and then by name; or only those named. */
export function listChannels(
  db: Db,
  userId: string,
  only: { editionId?: string; channelId?: string } = {},
): Promise<Channel[]> {
  return allRows<Channel>(
    db,
    prepared(`SELECT ${THREAD_SUMMARY_COLUMNS}, threads.type, threads.id AS "threadId",
         channels.edition_id AS "editionId", channels.name, channels.archived,
         ${VIEWER_HAS_JOINED} AS joined
       FROM memberships
       JOIN channels ON channels.edition_id = memberships.edition_id
       JOIN threads ON threads.id = channels.id
       WHERE memberships.user_id = $1
         AND ($2::uuid IS NULL OR channels.edition_id = $2) AND ($3::uuid IS NULL OR channels.id = $3)
       ORDER BY channels.joined_on_arrival DESC, channels.name, channels.id`),
    [userId, only.editionId, only.channelId],
  );
}

export async function findChannel(
  db: Db,
  { userId, editionId }: Member,
  channelId: string,
): Promise<Channel | undefined> {
  return (await listChannels(db, userId, { editionId, channelId }))[0];
}

export async function countChannels(db: Db, editionId: string): Promise<number> {
  const { count } = await onlyRow<{ count: number }>(
    db,
    'SELECT count(*) FROM channels WHERE edition_id = $1',
    [editionId],
  );
  return count;
}

/** Makes a channel and its thread, and gives their id. */
export async function insertChannel(
  db: Db,
  editionId: string,
  { id, name, joinedOnArrival = false }: NewChannel & { joinedOnArrival?: boolean },
): Promise<string> {
  const channel = await onlyRow<{ id: string }>(
    db,
    `WITH thread AS (
       INSERT INTO threads (id, type, edition_id)
       VALUES (coalesce($1, gen_random_uuid()), 'channel', $2) RETURNING id
     )
     INSERT INTO channels (id, edition_id, name, joined_on_arrival)
     SELECT id, $2, $3, $4 FROM thread RETURNING id`,
    [id, editionId, name, joinedOnArrival],
  );
  return channel.id;
}

export async function updateChannel(
  db: Db,
  channelId: string,
  { name, archived }: ChannelChanges,
): Promise<void> {
  await db.query(
    'UPDATE channels SET name = coalesce($2, name), archived = coalesce($3, archived) WHERE id = $1',
    [channelId, name, archived],
  );
}

/** What was posted before someone joined does not count as unread. Joining twice changes nothing. */
export async function joinChannel(db: Db, userId: string, channelId: string): Promise<void> {
  const { rowCount } = await db.query(
    `INSERT INTO channel_members (user_id, edition_id, channel_id)
     SELECT $1, edition_id, id FROM channels WHERE id = $2 ON CONFLICT DO NOTHING`,
    [userId, channelId],
  );
  if (rowCount === 1) await markRead(db, userId, channelId);
}

export async function joinArrivalChannels(
  db: Db,
  userId: string,
  editionId: string,
): Promise<void> {
  const channels = await allRows<{ id: string }>(
    db,
    'SELECT id FROM channels WHERE edition_id = $1 AND joined_on_arrival',
    [editionId],
  );
  for (const { id } of channels) await joinChannel(db, userId, id);
}

export async function leaveChannel(db: Db, userId: string, channelId: string): Promise<void> {
  await db.query('DELETE FROM channel_members WHERE user_id = $1 AND channel_id = $2', [
    userId,
    channelId,
  ]);
}

/** For the organizer side, newest first. Blocking an organizer must not escape moderation. */
export function listPosts(db: Db, channelId: string, before?: [seq: number]): Promise<Post[]> {
  return allRows<Post>(
    db,
    `SELECT id, seq, body, sent_at AS "sentAt",
       (SELECT json_build_object('name', name) FROM users WHERE id = sender_id) AS sender
     FROM messages
     WHERE thread_id = $1 AND NOT removed AND ($2::integer IS NULL OR seq < $2)
     ORDER BY seq DESC LIMIT $3`,
    [channelId, before?.[0], PAGE_LIMIT],
  );
}
