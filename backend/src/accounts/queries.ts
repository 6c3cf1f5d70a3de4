import type { ProfileChanges, User } from '@wellmet/contract/accounts';
import { foldForSearch } from '@wellmet/contract/search';
import { onlyRow, prepared, type Db } from '../db/query.ts';

const USER_COLUMNS = `id, email, name, title, company, bio, '/images/' || photo_id AS "photoUrl",
  visibility, connect_code AS "connectCode", created_at AS "createdAt"`;

export function findOrCreateUser(db: Db, email: string): Promise<User> {
  return onlyRow<User>(
    db,
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING ${USER_COLUMNS}`,
    [email],
  );
}

export function getUser(db: Db, userId: string): Promise<User> {
  return onlyRow<User>(db, prepared(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`), [userId]);
}

/** Makes transactions about the same people take turns. The fixed order rules out a deadlock. */
export async function lockUsers(db: Db, userIds: string[]): Promise<void> {
  await db.query('SELECT FROM users WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE', [userIds]);
}

export async function updateProfile(
  db: Db,
  userId: string,
  changes: ProfileChanges,
): Promise<User> {
  await lockUsers(db, [userId]);
  const { name, title, company, bio, visibility } = { ...(await getUser(db, userId)), ...changes };
  return onlyRow<User>(
    db,
    `UPDATE users
     SET name = $2, title = $3, company = $4, bio = $5, visibility = $6,
       search_text = $7, badge_search_text = $8
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [
      userId,
      name,
      title,
      company,
      bio,
      visibility,
      foldForSearch(`${name} ${title} ${company}`),
      foldForSearch(`${name} ${company}`),
    ],
  );
}

/** Sets or clears the photo, and deletes the one that it replaces. */
export async function setPhoto(db: Db, userId: string, imageId: string | null): Promise<User> {
  const user = await onlyRow<User>(
    db,
    `UPDATE users SET photo_id = $2 WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, imageId],
  );
  await db.query('DELETE FROM images WHERE user_id = $1 AND id IS DISTINCT FROM $2', [
    userId,
    imageId,
  ]);
  return user;
}

export function resetConnectCode(db: Db, userId: string): Promise<User> {
  return onlyRow<User>(
    db,
    `UPDATE users SET connect_code = DEFAULT WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId],
  );
}
