import { listContactIds } from '../contacts/queries.ts';
import type { Parts } from '../parts.ts';
import { tellDoorsSoon } from './tell-organizers.ts';

async function tellContactsAndDoors(
  parts: Parts,
  userId: string,
  editionId: string,
): Promise<void> {
  parts.live.tellUsers(await listContactIds(parts.pool, userId), 'contacts');
  tellDoorsSoon(parts, editionId);
}

/** Call after the commit, for someone who joined by code or accepted an invitation. */
export async function tellOfArrival(
  parts: Parts,
  userId: string,
  editionId: string,
): Promise<void> {
  parts.live.addToEdition(userId, editionId);
  await tellContactsAndDoors(parts, userId, editionId);
}

/** Call after the commit, for someone who left an edition or was removed from it. */
export async function tellOfDeparture(
  parts: Parts,
  userId: string,
  editionId: string,
): Promise<void> {
  parts.live.removeFromEdition(userId, editionId);
  await tellContactsAndDoors(parts, userId, editionId);
}
