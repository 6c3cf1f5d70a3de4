import { z } from 'zod';
import type { EditionSummary } from './editions.ts';
import { text } from './fields.ts';
import type { Person } from './people.ts';
import type { Reason } from './reasons.ts';

export const MAX_CONTACT_NOTE_LENGTH = 2000;

export interface Contact {
  person: Person;
  editionMet: EditionSummary;
  /** As they stood when the request was sent. */
  reasons: Reason[];
  requestNote: string;
  requestedByMe: boolean;
  connectedAt: string | null;
  threadId: string | null;
  note: string;
  followUp: boolean;
  /** Whether the viewer shares their own address with this contact. */
  shareEmail: boolean;
  /** The contact's address, if they share it. */
  email: string | null;
  /** The viewer's editions that the contact has joined too. Empty if they chose Nobody. */
  sharedEditionIds: string[];
  /** They ended the connection, and only the viewer's note keeps this entry. */
  ended: boolean;
}

export const contactChanges = z
  .object({ note: text(MAX_CONTACT_NOTE_LENGTH), followUp: z.boolean(), shareEmail: z.boolean() })
  .partial();
export type ContactChanges = z.infer<typeof contactChanges>;
