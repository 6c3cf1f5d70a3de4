import type { Session } from '@wellmet/contract/agenda';
import type { EditionSummary } from '@wellmet/contract/editions';
import type { Db } from '../db/query.ts';

export async function updateEdition(db: Db, edition: EditionSummary): Promise<void> {
  const { id, name, startDate, endDate, timezone, city } = edition;
  await db.query(
    `UPDATE editions SET name = $2, start_date = $3, end_date = $4, timezone = $5, city = $6
     WHERE id = $1`,
    [id, name, startDate, endDate, timezone, city],
  );
}

export async function setInviteCode(db: Db, editionId: string, code: string): Promise<void> {
  await db.query('UPDATE editions SET invite_code = $2 WHERE id = $1', [editionId, code]);
}

export async function deleteMapImage(db: Db, editionId: string): Promise<void> {
  await db.query(
    'DELETE FROM images WHERE id = (SELECT map_image_id FROM editions WHERE id = $1)',
    [editionId],
  );
}

export async function replaceMapImage(db: Db, editionId: string, imageId: string): Promise<void> {
  await deleteMapImage(db, editionId);
  await db.query('UPDATE editions SET map_image_id = $2 WHERE id = $1', [editionId, imageId]);
}

export async function setSessionTimes(
  db: Db,
  times: Pick<Session, 'id' | 'startsAt' | 'endsAt'>[],
): Promise<void> {
  await db.query(
    `UPDATE sessions SET starts_at = given."startsAt", ends_at = given."endsAt"
     FROM json_to_recordset($1) AS given (id uuid, "startsAt" timestamptz, "endsAt" timestamptz)
     WHERE sessions.id = given.id`,
    [JSON.stringify(times)],
  );
}
