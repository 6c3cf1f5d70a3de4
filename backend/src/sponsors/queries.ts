import type { Sponsor } from '@wellmet/contract/sponsors';
import { allRows, firstRow, prepared, type Db } from '../db/query.ts';

const SPONSOR_COLUMNS = `id, name, tier, description, url, '/images/' || logo_id AS "logoUrl"`;

export function listSponsors(db: Db, editionId: string): Promise<Sponsor[]> {
  const sql = `SELECT ${SPONSOR_COLUMNS} FROM sponsors WHERE edition_id = $1 ORDER BY tier, name, id`;
  return allRows<Sponsor>(db, prepared(sql), [editionId]);
}

export function findSponsor(db: Db, editionId: string, id: string): Promise<Sponsor | undefined> {
  const sql = `SELECT ${SPONSOR_COLUMNS} FROM sponsors WHERE edition_id = $1 AND id = $2`;
  return firstRow<Sponsor>(db, sql, [editionId, id]);
}

export async function insertSponsor(db: Db, editionId: string, sponsor: Sponsor): Promise<void> {
  await db.query(
    `INSERT INTO sponsors (edition_id, id, name, tier, description, url)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [editionId, sponsor.id, sponsor.name, sponsor.tier, sponsor.description, sponsor.url],
  );
}

export async function updateSponsor(db: Db, editionId: string, sponsor: Sponsor): Promise<void> {
  await db.query(
    `UPDATE sponsors SET name = $3, tier = $4, description = $5, url = $6
     WHERE edition_id = $1 AND id = $2`,
    [editionId, sponsor.id, sponsor.name, sponsor.tier, sponsor.description, sponsor.url],
  );
}

export async function deleteLogo(db: Db, editionId: string, sponsorId: string): Promise<void> {
  await db.query(
    'DELETE FROM images WHERE id = (SELECT logo_id FROM sponsors WHERE edition_id = $1 AND id = $2)',
    [editionId, sponsorId],
  );
}

export async function replaceLogo(
  db: Db,
  editionId: string,
  sponsorId: string,
  imageId: string,
): Promise<void> {
  await deleteLogo(db, editionId, sponsorId);
  const values = [editionId, sponsorId, imageId];
  await db.query('UPDATE sponsors SET logo_id = $3 WHERE edition_id = $1 AND id = $2', values);
}

export async function deleteSponsor(db: Db, editionId: string, sponsorId: string): Promise<void> {
  await deleteLogo(db, editionId, sponsorId);
  await db.query('DELETE FROM sponsors WHERE edition_id = $1 AND id = $2', [editionId, sponsorId]);
}
