import { firstRow, inTransaction } from '@wellmet/backend/db/query';
import type { Pool } from 'pg';
import { seedProgramme } from './programme.ts';
import { seedDoor } from './door.ts';
import { seedChat } from './chat.ts';
import { seedAnnouncements } from './announcements.ts';
import { seedEditions } from './editions.ts';
import { seedNetworking } from './networking.ts';

/** Fills an empty database with invented data, and leaves any other alone. */
export async function seedOnce(pool: Pool): Promise<void> {
  if (await firstRow(pool, 'SELECT FROM editions LIMIT 1')) return;

  await inTransaction(pool, async (db) => {
    const demo = await seedEditions(db);
    await seedNetworking(db, demo);
    await seedProgramme(db, demo);
    await seedDoor(db, demo);
    await seedChat(db, demo);
    await seedAnnouncements(db, demo);
  });
}
