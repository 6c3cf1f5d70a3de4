import type { Thread } from '@wellmet/contract/channels';
import { listChannels } from '../channels/queries.ts';
import type { Db } from '../db/query.ts';
import { listDirectThreads } from './thread-queries.ts';

export async function listThreads(db: Db, userId: string): Promise<Thread[]> {
  return [...(await listDirectThreads(db, userId)), ...(await listChannels(db, userId))];
}
