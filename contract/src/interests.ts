import { z } from 'zod';
import { hasNoRepeatedTopic, topicName } from './editions.ts';
import type { List } from './fields.ts';

export const MAX_INTERESTS = 10;

export const SIDES = ['offer', 'seek'] as const;
export type Side = (typeof SIDES)[number];

const interest = z.object({ topic: topicName, side: z.enum(SIDES) });
export type Interest = z.infer<typeof interest>;

export const declaredInterests = z.object({
  interests: z
    .array(interest)
    .max(MAX_INTERESTS, `Choose at most ${MAX_INTERESTS} topics.`)
    .refine(
      (interests) => hasNoRepeatedTopic(interests.map(({ topic }) => topic)),
      'Choose one side for each topic.',
    ),
});

export interface SavedInterests extends List<Interest> {
  /** Topics that were named but are not on the edition's list any more. */
  dropped: string[];
}
