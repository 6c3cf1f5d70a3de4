import { firstRow, inTransaction } from '@wellmet/backend/db/query';
import type { Pool } from 'pg';
import { seedEditions } from './editions.ts';
import { seedNetworking } from './networking.ts';

/** Fills an empty database with invented data, and leaves any other alone. */
export async function seedOnce(pool: Pool): Promise<void> {
  if (await firstRow(pool, 'SELECT FROM editions LIMIT 1')) return;

  await inTransaction(pool, async (db) => {
    const demo = await seedEditions(db);
    await seedNetworking(db, demo);
  });
}
