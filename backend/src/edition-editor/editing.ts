import type { Changeable } from '@wellmet/contract/changes';
import { z, type ZodType } from 'zod';
import { inTransaction, type Db } from '../db/query.ts';
import { lockEdition } from '../editions/queries.ts';
import type { Parts } from '../parts.ts';

type Edit = <Result>(editionId: string, work: (db: Db) => Promise<Result>) => Promise<Result>;

/** Organizers' edits to one edition take turns, and its members' phones hear of each one. */
export function editorOf({ pool, live }: Parts, ...changed: Changeable[]): Edit {
  return async (editionId, work) => {
    const result = await inTransaction(pool, async (db) => {
      await lockEdition(db, editionId);
      return work(db);
    });
    live.tellEdition(editionId, ...changed);
    return result;
  };
}

/** Lays a PATCH over what is stored, and holds the outcome to the rules for a new one. */
export function patched<Fields>(
  stored: { id: string },
  changes: unknown,
  fields: ZodType<Fields>,
): Fields & { id: string } {
  return { id: stored.id, ...fields.parse({ ...stored, ...z.looseObject({}).parse(changes) }) };
}
