import type { Announcement } from '@wellmet/contract/announcements';
import type { PushLink } from '@wellmet/contract/push';
import type PgBoss from 'pg-boss';
import { findAnnouncement } from '../announcements/queries.ts';
import { forJobs, type Db } from '../db/query.ts';
import type { Parts } from '../parts.ts';
import { inBatchesOf } from './batches.ts';
import { deleteTokens, listPhones, listSignInIdsWithPush } from './queries.ts';
import { RELAY_TIMEOUT_SECONDS, type Undelivered } from './sender.ts';

const QUEUE = 'send-push';
const PHONES_PER_BATCH = 2000;

// The pause doubles from two seconds, so the last try comes after about half an hour.
const MAX_RETRIES = 10;

/** Ids only: who is still a member, and with which token, is looked up at each try. */
interface Batch extends PushLink {
  signInIds: string[];
  retries: number;
}

/** Queues through `db`, so that the jobs are committed with the announcement or not at all. */
export async function queuePush(jobs: PgBoss, db: Db, announcement: Announcement): Promise<void> {
  const { id: announcementId, editionId } = announcement;
  const everyone = await listSignInIdsWithPush(db, editionId);
  const batches = inBatchesOf(PHONES_PER_BATCH, everyone).map((signInIds): Batch => ({
    editionId,
    announcementId,
    signInIds,
    retries: 0,
  }));
  await jobs.insert(
    batches.map((data) => ({ name: QUEUE, data })),
    { db: forJobs(db) },
  );
}

/** Gives the sign-ins that are worth another try. */
async function sendBatch({ pool, log, pushSender }: Parts, batch: Batch): Promise<string[]> {
  const announcement = await findAnnouncement(pool, batch.editionId, batch.announcementId);
  const phones = await listPhones(pool, batch.editionId, batch.signInIds);
  if (!pushSender || !announcement || phones.length === 0) return [];

  const { dead, worthRetrying } = await pushSender
    .send(announcement, phones)
    .catch((err: unknown): Undelivered => {
      log.warn({ err }, 'push relay failed');
      return { dead: [], worthRetrying: phones.map(({ token }) => token) };
    });
  await deleteTokens(pool, dead);

  const failed = new Set(worthRetrying);
  return phones.filter(({ token }) => failed.has(token)).map(({ signInId }) => signInId);
}

// The queue's own retry would repeat the whole batch, and notify most of it twice.
async function retryLater({ jobs, log }: Parts, batch: Batch, signInIds: string[]): Promise<void> {
  const retries = batch.retries + 1;
  if (retries > MAX_RETRIES) {
    log.warn({ announcementId: batch.announcementId, phones: signInIds.length }, 'push given up');
    return;
  }
  await jobs.send(QUEUE, { ...batch, signInIds, retries }, { startAfter: 2 ** retries });
}

export async function startPushWorker(parts: Parts): Promise<void> {
  const { jobs } = parts;
  await jobs.createQueue(QUEUE, { name: QUEUE, expireInSeconds: 2 * RELAY_TIMEOUT_SECONDS });

  const workerId = await jobs.work<Batch>(QUEUE, { pollingIntervalSeconds: 1 }, async (taken) => {
    for (const { data: batch } of taken) {
      const failed = await sendBatch(parts, batch);
      if (failed.length > 0) await retryLater(parts, batch, failed);
    }
    // Goes straight on to the next batch, without waiting for the next poll.
    jobs.notifyWorker(workerId);
  });
}
