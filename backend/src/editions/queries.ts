import type {
  Edition,
  EditionPreview,
  EditionSummary,
  NewEdition,
} from '@wellmet/contract/editions';
import { allRows, firstRow, prepared, type Db } from '../db/query.ts';

/** The contract's EditionSummary, for a query that joins `editions`. */
export const EDITION_SUMMARY_JSON = `json_build_object(
  'id', editions.id, 'name', editions.name, 'startDate', editions.start_date,
  'endDate', editions.end_date, 'timezone', editions.timezone, 'city', editions.city
)`;

/** The contract's EditionPreview, for a query that joins `editions`. */
export const EDITION_PREVIEW_COLUMNS = `editions.id, editions.name,
  editions.start_date AS "startDate", editions.end_date AS "endDate",
  editions.timezone, editions.city,
  ARRAY(
    SELECT json_build_object('name', users.name, 'company', users.company)
    FROM memberships organizer JOIN users ON users.id = organizer.user_id
    WHERE organizer.edition_id = editions.id AND organizer.role = 'organizer'
    ORDER BY users.name, users.id
  ) AS organizers`;

/** The user's editions, newest first; or only the one with `editionId`. */
export async function listEditions(db: Db, userId: string, editionId?: string): Promise<Edition[]> {
  const editions = await allRows<Edition>(
    db,
    prepared(`SELECT ${EDITION_PREVIEW_COLUMNS}, memberships.role, editions.invite_code AS "inviteCode",
       '/images/' || editions.map_image_id AS "mapImageUrl", editions.created_by AS "createdBy",
       ARRAY(SELECT name FROM topics WHERE edition_id = editions.id ORDER BY name) AS topics
     FROM memberships JOIN editions ON editions.id = memberships.edition_id
     WHERE memberships.user_id = $1 AND ($2::uuid IS NULL OR editions.id = $2)
     ORDER BY editions.start_date DESC, editions.id`),
    [userId, editionId],
  );
  return editions.map(({ inviteCode, ...edition }) =>
    edition.role === 'organizer' ? { ...edition, inviteCode } : edition,
  );
}

export async function findEdition(
  db: Db,
  userId: string,
  editionId: string,
): Promise<Edition | undefined> {
  return (await listEditions(db, userId, editionId))[0];
}

/** Newest first. */
export async function listSummaries(db: Db, editionIds: string[]): Promise<EditionSummary[]> {
  const rows = await allRows<{ summary: EditionSummary }>(
    db,
    prepared(`SELECT ${EDITION_SUMMARY_JSON} AS summary
     FROM editions WHERE id = ANY ($1) ORDER BY start_date DESC, id`),
    [editionIds],
  );
  return rows.map(({ summary }) => summary);
}

export function findByInviteCode(db: Db, inviteCode: string): Promise<EditionPreview | undefined> {
  return firstRow<EditionPreview>(
    db,
    `SELECT ${EDITION_PREVIEW_COLUMNS} FROM editions WHERE invite_code = $1`,
    [inviteCode],
  );
}

export async function insertEdition(
  db: Db,
  edition: NewEdition & { id: string; inviteCode: string; createdBy: string },
): Promise<void> {
  const { id, name, startDate, endDate, timezone, city, inviteCode, createdBy, topics } = edition;
  await db.query(
    `INSERT INTO editions (id, name, start_date, end_date, timezone, city, invite_code, created_by)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [id, name, startDate, endDate, timezone, city, inviteCode, createdBy],
  );
  await db.query('INSERT INTO topics (edition_id, name) SELECT $1, unnest($2::text[])', [
    id,
    topics,
  ]);
}

/** Makes transactions that change the same edition take turns. */
export async function lockEdition(db: Db, editionId: string): Promise<void> {
  await db.query('SELECT FROM editions WHERE id = $1 FOR NO KEY UPDATE', [editionId]);
}
