import type { Announcement, NewAnnouncement } from '@wellmet/contract/announcements';
import { allRows, firstRow, onlyRow, prepared, type Db } from '../db/query.ts';
import type { Member } from '../memberships/queries.ts';

const COLUMNS = `id, edition_id AS "editionId", title, body, push,
  posted_at AS "postedAt", author_id AS "authorId"`;

export function listAnnouncements(db: Db, editionId: string): Promise<Announcement[]> {
  return allRows<Announcement>(
    db,
    prepared(
      `SELECT ${COLUMNS} FROM announcements WHERE edition_id = $1 ORDER BY posted_at DESC, id`,
    ),
    [editionId],
  );
}

export function findAnnouncement(
  db: Db,
  editionId: string,
  announcementId: string,
): Promise<Announcement | undefined> {
  return firstRow<Announcement>(
    db,
    `SELECT ${COLUMNS} FROM announcements WHERE edition_id = $1 AND id = $2`,
    [editionId, announcementId],
  );
}

export async function countAnnouncements(db: Db, editionId: string): Promise<number> {
  const { count } = await onlyRow<{ count: number }>(
    db,
    'SELECT count(*) FROM announcements WHERE edition_id = $1',
    [editionId],
  );
  return count;
}

/** Gives nothing if the id is taken. */
export function insertAnnouncement(
  db: Db,
  { editionId, userId }: Member,
  { id, title, body, push }: Required<NewAnnouncement>,
): Promise<Announcement | undefined> {
  return firstRow<Announcement>(
    db,
    `INSERT INTO announcements (id, edition_id, author_id, title, body, push)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO NOTHING
     RETURNING ${COLUMNS}`,
    [id, editionId, userId, title, body, push],
  );
}

export async function deleteAnnouncement(
  db: Db,
  editionId: string,
  announcementId: string,
): Promise<void> {
  await db.query('DELETE FROM announcements WHERE edition_id = $1 AND id = $2', [
    editionId,
    announcementId,
  ]);
}

export async function countReaders(db: Db, editionId: string): Promise<number> {
  const { count } = await onlyRow<{ count: number }>(
    db,
    'SELECT count(user_id) FROM memberships WHERE edition_id = $1',
    [editionId],
  );
  return count;
}
