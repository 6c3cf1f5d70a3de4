import type { HiddenPerson } from '@wellmet/contract/suggestions';
import { allRows, prepared, type Db } from '../db/query.ts';
import type { Member } from '../memberships/queries.ts';
import { SEEN_BY_VIEWER } from '../people/who-sees-what.ts';

export function listHidden(db: Db, viewer: Member): Promise<HiddenPerson[]> {
  return allRows<HiddenPerson>(
    db,
    prepared(`SELECT seen.person, hidden.note
     FROM hidden_suggestions hidden
     JOIN ${SEEN_BY_VIEWER} seen ON seen.id = hidden.other_id AND seen.shows_profile
     JOIN memberships ON memberships.user_id = seen.id AND memberships.edition_id = $2
     WHERE hidden.user_id = $1 AND hidden.edition_id = $2
     ORDER BY seen.name, seen.id`),
    [viewer.userId, viewer.editionId],
  );
}

export async function hide(db: Db, viewer: Member, otherId: string, note: string): Promise<void> {
  await db.query(
    `INSERT INTO hidden_suggestions (user_id, edition_id, other_id, note) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, edition_id, other_id) DO UPDATE SET note = excluded.note`,
    [viewer.userId, viewer.editionId, otherId, note],
  );
}

export async function unhide(db: Db, viewer: Member, otherId: string): Promise<void> {
  await db.query(
    'DELETE FROM hidden_suggestions WHERE user_id = $1 AND edition_id = $2 AND other_id = $3',
    [viewer.userId, viewer.editionId, otherId],
  );
}
