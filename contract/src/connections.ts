import { z } from 'zod';
import type { Contact } from './contacts.ts';
import type { EditionSummary } from './editions.ts';
import { id, requiredText, text } from './fields.ts';
import type { Person } from './people.ts';
import type { Reason } from './reasons.ts';

export const MAX_REQUEST_NOTE_LENGTH = 300;

export const newConnection = z
  .object({
    id: id.optional(),
    userId: id.optional(),
    connectCode: requiredText(64).optional(),
    note: text(MAX_REQUEST_NOTE_LENGTH).nullish(),
  })
  .refine(
    ({ userId, connectCode }) => (userId === undefined) !== (connectCode === undefined),
    'Give either userId or connectCode.',
  );
export type NewConnection = z.infer<typeof newConnection>;

/** An unanswered request. One that was declined still looks like this to its sender. */
export interface ConnectionRequest {
  id: string;
  status: 'pending';
  direction: 'incoming' | 'outgoing';
  person: Person;
  edition: EditionSummary;
  note: string;
  reasons: Reason[];
  createdAt: string;
}

/** Where a pair stands after a request or its acceptance, with what the caller may now see. */
export interface ConnectionOutcome {
  id: string;
  status: 'pending' | 'accepted';
  request?: ConnectionRequest;
  contact?: Contact;
}
