import type { Parts } from '../parts.ts';
import { deleteExpired } from './queries.ts';

const QUEUE = 'sweep-sign-ins';
const EVERY_HOUR = '0 * * * *';

/** An address that asked for a code and never signed in is not ours to keep. */
export async function startSignInSweeper({ jobs, pool }: Parts): Promise<void> {
  await jobs.createQueue(QUEUE);
  await jobs.schedule(QUEUE, EVERY_HOUR);
  await jobs.work(QUEUE, { pollingIntervalSeconds: 60 }, () => deleteExpired(pool));
}
