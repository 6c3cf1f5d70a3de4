import { z } from 'zod';
import { id, text } from './fields.ts';

export const MAX_REPORT_NOTE_LENGTH = 1000;

export const newReport = z.object({
  id: id.optional(),
  userId: id,
  /** One of that person's messages. Without it, the report is about the person. */
  messageId: id.optional(),
  /** The edition that the reporter has open, if any. */
  editionId: id.nullish(),
  note: text(MAX_REPORT_NOTE_LENGTH).default(''),
});
export type NewReport = z.infer<typeof newReport>;

/** It does not name the reporter, which could tell organizers who is connected with whom. */
export interface Report {
  id: string;
  reported: { name: string; company: string; isMember: boolean };
  /** As it read when it was reported. `channelName` is null for a direct message. */
  message: { body: string; channelName: string | null; removed: boolean } | null;
  note: string;
  createdAt: string;
}

export const reportDecision = z.object({
  action: z.enum(['dismiss', 'remove-message', 'remove-member']),
});
export type ReportAction = z.infer<typeof reportDecision>['action'];

/** Whoever runs the server. */
export interface Operator {
  email: string;
}
