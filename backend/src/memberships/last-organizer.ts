import type { Db } from '../db/query.ts';
import { lockEdition } from '../editions/queries.ts';
import { Refusal } from '../http/errors.ts';
import { listOrganizerIds } from './queries.ts';

/** Call inside the transaction that demotes or removes the user. */
export async function refuseIfLastOrganizer(
  db: Db,
  userId: string,
  editionId: string,
): Promise<void> {
  // Without the lock, two organizers leaving at once would each count on the other.
  await lockEdition(db, editionId);
  const organizerIds = await listOrganizerIds(db, editionId);
  if (organizerIds.length === 1 && organizerIds[0] === userId) throw new Refusal('last-organizer');
}
