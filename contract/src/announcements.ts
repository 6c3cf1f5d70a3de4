import { z } from 'zod';
import { id, requiredText } from './fields.ts';

export const MAX_ANNOUNCEMENT_TITLE_LENGTH = 80;
export const MAX_ANNOUNCEMENT_BODY_LENGTH = 1000;

/** Every phone keeps an edition's whole feed, so the feed has to have an end. */
export const MAX_ANNOUNCEMENTS = 500;

export interface Announcement {
  id: string;
  editionId: string;
  title: string;
  body: string;
  /** Whether it was also sent as a notification. */
  push: boolean;
  postedAt: string;
  /** Null once the author has deleted their account. */
  authorId: string | null;
}

export const newAnnouncement = z.object({
  id: id.optional(),
  title: requiredText(MAX_ANNOUNCEMENT_TITLE_LENGTH),
  body: requiredText(MAX_ANNOUNCEMENT_BODY_LENGTH),
  push: z.boolean('Use true or false.').default(false),
});
export type NewAnnouncement = z.infer<typeof newAnnouncement>;

/** Whom an announcement would reach if it were posted now. */
export interface Reach {
  /** Those who have joined. Someone who is only invited cannot read the feed. */
  people: number;
  peopleWithPush: number;
  isPushSetUp: boolean;
}
