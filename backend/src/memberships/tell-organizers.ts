import type { Changeable } from '@wellmet/contract/changes';
import type { Parts } from '../parts.ts';
import { listOrganizerIds } from './queries.ts';

const GATHER_MS = 2000;

const editionsToTell = new Set<string>();

/** Call after the commit. */
export async function tellOrganizers(
  { pool, live }: Parts,
  editionId: string,
  ...changed: Changeable[]
): Promise<void> {
  live.tellUsers(await listOrganizerIds(pool, editionId), ...changed);
}

/** For scans and joins, which come many to a second: the doors hear of them all at once. */
export function tellDoorsSoon(parts: Parts, editionId: string): void {
  if (editionsToTell.has(editionId)) return;
  editionsToTell.add(editionId);
  setTimeout(() => {
    editionsToTell.delete(editionId);
    tellOrganizers(parts, editionId, 'roster').catch((err: unknown) =>
      parts.log.warn({ err }, 'doors not told'),
    );
  }, GATHER_MS).unref();
}
