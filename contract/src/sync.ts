import { z } from 'zod';
import { id, text, type List } from './fields.ts';

// Each name is the end of the route that gives the same data: /contacts, /editions/:id/badge.
export const ACCOUNT_COPIES = [
  'me',
  'invitations',
  'connections',
  'contacts',
  'blocks',
  'threads',
] as const;
export const EDITION_COPIES = [
  'interests',
  'suggestions',
  'hidden',
  'schedule',
  'sponsors',
  'badge',
  'announcements',
] as const;

export type AccountCopyName = (typeof ACCOUNT_COPIES)[number];
export type EditionCopyName = (typeof EDITION_COPIES)[number];

const etag = text(200).optional();

const heldCopy = z.discriminatedUnion('name', [
  z.object({ name: z.enum(ACCOUNT_COPIES), etag }),
  z.object({ name: z.enum(EDITION_COPIES), editionId: id, etag }),
]);
export type HeldCopy = z.infer<typeof heldCopy>;

function namesEachOnce(copies: HeldCopy[]): boolean {
  const keys = copies.map((copy) => ('editionId' in copy ? copy.editionId + copy.name : copy.name));
  return new Set(keys).size === copies.length;
}

export const syncRequest = z.object({
  copies: z.array(heldCopy).refine(namesEachOnce, 'List each copy once.'),
});

export interface Versioned<Data> {
  data: Data;
  etag?: string;
}

/** One item for each copy that was named, in order. Null stands for nothing new. */
export type SyncAnswer = List<Versioned<unknown> | null>;
