import type { Db } from '@wellmet/backend/db/query';
import type { Demo } from './editions.ts';

export async function seedChat(_db: Db, _demo: Demo): Promise<void> {}
