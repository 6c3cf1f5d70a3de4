import { z } from 'zod';
import { date, id, requiredText, text } from './fields.ts';
import { isTimeZone } from './time.ts';

export const INVITE_CODE_LENGTH = 6;
export const MAX_TOPICS = 100;
export const MAX_TOPIC_LENGTH = 120;

export const ROLES = ['attendee', 'organizer'] as const;
export type Role = (typeof ROLES)[number];

export interface EditionSummary {
  id: string;
  name: string;
  startDate: string;
  endDate: string;
  timezone: string;
  city: string;
}

/** What a person learns about an event before joining it. */
export interface EditionPreview extends EditionSummary {
  organizers: { name: string; company: string }[];
}

export interface Edition extends EditionPreview {
  topics: string[];
  mapImageUrl: string | null;
  createdBy: string | null;
  /** The caller's own role. */
  role: Role;
  /** Sent to organizers only. */
  inviteCode?: string;
}

export const topicName = requiredText(MAX_TOPIC_LENGTH);

export function isSameTopic(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

export function hasNoRepeatedTopic(topics: string[]): boolean {
  return new Set(topics.map((topic) => topic.toLowerCase())).size === topics.length;
}

export const editionFields = z.object({
  name: requiredText(120),
  startDate: date,
  endDate: date,
  timezone: text(64).refine(isTimeZone, 'Choose a known time zone, such as Europe/Lisbon.'),
  city: requiredText(120),
});

export const editionDetails = editionFields.refine(
  ({ startDate, endDate }) => startDate <= endDate,
  { path: ['endDate'], error: 'The last day cannot be before the first.' },
);
export type EditionDetails = z.infer<typeof editionDetails>;

export const topicList = z
  .array(topicName)
  .max(MAX_TOPICS, `Use at most ${MAX_TOPICS} topics.`)
  .refine(hasNoRepeatedTopic, 'List each topic once.');

export const newEdition = editionDetails.safeExtend({
  id: id.optional(),
  topics: topicList.default([]),
});
export type NewEdition = z.infer<typeof newEdition>;

export const joinRequest = z.object({
  inviteCode: requiredText(40).transform((code) => code.replace(/\s/g, '').toUpperCase()),
});
export type JoinRequest = z.infer<typeof joinRequest>;
