import { z } from 'zod';
import { topicName } from './editions.ts';
import { pageQuery, text } from './fields.ts';
import type { PersonItem } from './people.ts';
import type { Reason } from './reasons.ts';

export const MAX_HIDE_NOTE_LENGTH = 300;

export const DIRECTIONS = ['offers-what-i-seek', 'seeks-what-i-offer'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface Suggestion extends PersonItem {
  reasons: Reason[];
}

export const suggestionQuery = pageQuery.extend({
  topic: topicName.optional(),
  direction: z.enum(DIRECTIONS).optional(),
});
export type SuggestionFilters = Omit<z.infer<typeof suggestionQuery>, 'cursor'>;

export interface HiddenPerson extends PersonItem {
  note: string;
}

export const hideRequest = z.object({ note: text(MAX_HIDE_NOTE_LENGTH).nullish() });
