import { listContactIds } from '../contacts/queries.ts';
import type { Parts } from '../parts.ts';
import { tellDoorsSoon } from './tell-organizers.ts';

/** Call after the commit, for someone who joined by code or accepted an invitation. */
export function tellOfArrival(parts: Parts, userId: string, editionId: string): void {
  parts.live.addToEdition(userId, editionId);
  tellDoorsSoon(parts, editionId);
}

/** Call after the commit, for someone who left an edition or was removed from it. */
export async function tellOfDeparture(
  parts: Parts,
  userId: string,
  editionId: string,
): Promise<void> {
  const { pool, live } = parts;
  live.removeFromEdition(userId, editionId);
  live.tellUsers(await listContactIds(pool, userId), 'contacts');
  tellDoorsSoon(parts, editionId);
}
