import type { Changeable } from '@wellmet/contract/changes';
import type { Parts } from '../parts.ts';
import { listOrganizerIds } from './queries.ts';

/** Call after the commit. */
export async function tellOrganizers(
  { pool, live }: Parts,
  editionId: string,
  ...changed: Changeable[]
): Promise<void> {
  live.tellUsers(await listOrganizerIds(pool, editionId), ...changed);
}
