import { randomUUID } from 'node:crypto';
import {
  MAX_ANNOUNCEMENTS,
  type Announcement,
  type NewAnnouncement,
} from '@wellmet/contract/announcements';
import { inTransaction } from '../db/query.ts';
import { Refusal } from '../http/errors.ts';
import type { Member } from '../memberships/queries.ts';
import type { Parts } from '../parts.ts';
import { queuePush } from '../push/worker.ts';
import { countAnnouncements, findAnnouncement, insertAnnouncement } from './queries.ts';

const FEED_IS_FULL = `An event holds at most ${MAX_ANNOUNCEMENTS} announcements. Remove an old one first.`;

/** Stores an announcement and queues its push together. A repeat of its id does neither again. */
export function postAnnouncement(
  { pool, jobs, pushSender }: Parts,
  author: Member,
  { id = randomUUID(), title, body, push: wantsPush }: NewAnnouncement,
): Promise<Announcement> {
  const push = wantsPush && pushSender !== undefined;

  return inTransaction(pool, async (db) => {
    const posted = await insertAnnouncement(db, author, { id, title, body, push });
    if (!posted) {
      const earlier = await findAnnouncement(db, author.editionId, id);
      if (!earlier) throw new Refusal('conflict', 'id: This id is already in use.');
      return earlier;
    }

    const count = await countAnnouncements(db, author.editionId);
    if (count > MAX_ANNOUNCEMENTS) throw new Refusal('too-large', FEED_IS_FULL);
    if (push) await queuePush(jobs, db, posted);
    return posted;
  });
}
