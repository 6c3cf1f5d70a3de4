import type { ConnectionRequest } from '@wellmet/contract/connections';
import { fromTheOtherSide, type Reason } from '@wellmet/contract/reasons';
import { allRows, firstRow, onlyRow, prepared, type Db } from '../db/query.ts';
import { EDITION_SUMMARY_JSON } from '../editions/queries.ts';
import type { Member } from '../memberships/queries.ts';
import { BLOCKED_WITH_VIEWER, SEEN_BY_VIEWER } from '../people/who-sees-what.ts';

export interface Connection {
  id: string;
  requesterId: string;
  addresseeId: string;
  status: 'pending' | 'accepted' | 'declined';
}

const CONNECTION_COLUMNS = `id, requester_id AS "requesterId", addressee_id AS "addresseeId", status`;
const IS_THE_PAIR = '(requester_id, addressee_id) IN (($1, $2), ($2, $1))';

export function findByPair(
  db: Db,
  userId: string,
  otherId: string,
): Promise<Connection | undefined> {
  return firstRow<Connection>(
    db,
    `SELECT ${CONNECTION_COLUMNS} FROM connections WHERE ${IS_THE_PAIR}`,
    [userId, otherId],
  );
}

/** The user's own unanswered request stays, or blocking and unblocking would undo a decline. */
export async function deleteByPair(db: Db, userId: string, otherId: string): Promise<void> {
  await db.query(
    `DELETE FROM connections WHERE ${IS_THE_PAIR} AND (status = 'accepted' OR addressee_id = $1)`,
    [userId, otherId],
  );
}

export function findAddressedTo(
  db: Db,
  userId: string,
  connectionId: string,
): Promise<Connection | undefined> {
  return firstRow<Connection>(
    db,
    `SELECT ${CONNECTION_COLUMNS} FROM connections WHERE addressee_id = $1 AND id = $2`,
    [userId, connectionId],
  );
}

/** The fellow member who showed this code, whatever their visibility. */
export async function findIdByConnectCode(
  db: Db,
  viewer: Member,
  connectCode: string,
): Promise<string | undefined> {
  const owner = await firstRow<{ id: string }>(
    db,
    `SELECT users.id
     FROM users JOIN memberships ON memberships.user_id = users.id AND memberships.edition_id = $2
     WHERE users.connect_code = $3 AND users.id <> ALL (${BLOCKED_WITH_VIEWER})`,
    [viewer.userId, viewer.editionId, connectCode],
  );
  return owner?.id;
}

/** Declined requests count too, or the limit would give a decline away. */
export async function countUnansweredToday(db: Db, userId: string): Promise<number> {
  const { count } = await onlyRow<{ count: number }>(
    db,
    `SELECT count(*) FROM connections
     WHERE requester_id = $1 AND status <> 'accepted' AND created_at > now() - interval '1 day'`,
    [userId],
  );
  return count;
}

interface NewRequest {
  id?: string;
  editionId: string;
  requesterId: string;
  addresseeId: string;
  note: string;
  reasons: Reason[];
}

export function insertRequest(db: Db, request: NewRequest): Promise<Connection> {
  const { id, editionId, requesterId, addresseeId, note, reasons } = request;
  return onlyRow<Connection>(
    db,
    `INSERT INTO connections (id, edition_id, requester_id, addressee_id, note, reasons)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6)
     RETURNING ${CONNECTION_COLUMNS}`,
    [id, editionId, requesterId, addresseeId, note, JSON.stringify(reasons)],
  );
}

/** Accepts a request, which gives each person a contact and the pair a thread. */
export async function accept(db: Db, connectionId: string): Promise<void> {
  await db.query(
    `WITH accepted AS (
       UPDATE connections SET status = 'accepted', accepted_at = now()
       WHERE id = $1 AND status <> 'accepted'
       RETURNING id, edition_id, requester_id, addressee_id
     ),
     thread AS (
       INSERT INTO threads (type, edition_id, first_user_id, second_user_id)
       SELECT 'direct', edition_id,
         least(requester_id, addressee_id), greatest(requester_id, addressee_id)
       FROM accepted
       ON CONFLICT (first_user_id, second_user_id) DO UPDATE SET edition_id = excluded.edition_id
     )
     INSERT INTO contacts (user_id, other_id, edition_id, connection_id)
     SELECT requester_id, addressee_id, edition_id, id FROM accepted
     UNION ALL SELECT addressee_id, requester_id, edition_id, id FROM accepted
     ON CONFLICT (user_id, other_id) DO UPDATE
       SET edition_id = excluded.edition_id, connection_id = excluded.connection_id,
         name_when_ended = NULL`,
    [connectionId],
  );
}

export async function decline(db: Db, connectionId: string): Promise<void> {
  await db.query(
    `UPDATE connections SET status = 'declined' WHERE id = $1 AND status = 'pending'`,
    [connectionId],
  );
}

/** The user's unanswered requests in both directions, newest first; or only the one named. */
export async function listRequests(
  db: Db,
  userId: string,
  connectionId?: string,
): Promise<ConnectionRequest[]> {
  const requests = await allRows<ConnectionRequest>(
    db,
    prepared(`WITH requests AS (
       SELECT *, 'incoming' AS direction, requester_id AS other_id
       FROM connections WHERE addressee_id = $1 AND status = 'pending'
       UNION ALL
       SELECT *, 'outgoing', addressee_id
       FROM connections WHERE requester_id = $1 AND status <> 'accepted'
     )
     SELECT requests.id, 'pending' AS status, direction, seen.person,
       ${EDITION_SUMMARY_JSON} AS edition, note, reasons, created_at AS "createdAt"
     FROM requests
     JOIN editions ON editions.id = requests.edition_id
     JOIN ${SEEN_BY_VIEWER} seen ON seen.id = requests.other_id
     WHERE (direction = 'incoming' OR seen.shows_profile)
       AND ($2::uuid IS NULL OR requests.id = $2)
     ORDER BY created_at DESC, requests.id`),
    [userId, connectionId],
  );
  return requests.map((request) =>
    request.direction === 'incoming'
      ? { ...request, reasons: fromTheOtherSide(request.reasons) }
      : request,
  );
}
