import { firstRow, onlyRow, type Db } from '../db/query.ts';
import { HAS_TIE_TO_VIEWER, SEEN_BY_VIEWER } from '../people/who-sees-what.ts';
import type { EncodedImage } from './upload.ts';

/** Gives the new image's id. Its owner is either a user or an edition. */
export async function insertImage(
  db: Db,
  owner: { userId?: string; editionId?: string },
  { webp, width, height }: EncodedImage,
): Promise<string> {
  const image = await onlyRow<{ id: string }>(
    db,
    `INSERT INTO images (user_id, edition_id, webp, width, height)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [owner.userId, owner.editionId, webp, width, height],
  );
  return image.id;
}

export async function findVisibleImage(
  db: Db,
  viewerId: string,
  imageId: string,
): Promise<Buffer | undefined> {
  const image = await firstRow<{ webp: Buffer }>(
    db,
    `SELECT webp FROM images
     WHERE id = $2 AND (
       EXISTS (SELECT FROM memberships WHERE user_id = $1 AND edition_id = images.edition_id)
       OR EXISTS (
         SELECT FROM ${SEEN_BY_VIEWER} seen
         WHERE seen.id = images.user_id AND seen.shows_profile AND ${HAS_TIE_TO_VIEWER}
       )
     )`,
    [viewerId, imageId],
  );
  return image?.webp;
}
