import { z } from 'zod';
import type { EditionSummary } from './editions.ts';
import type { ErrorBody } from './errors.ts';
import { id, requiredText, type Page } from './fields.ts';
import type { Person } from './people.ts';

export const MAX_MESSAGE_LENGTH = 2000;

/** Also how many of each thread a phone keeps. */
export const MESSAGES_PER_PAGE = 50;

export const newMessage = z.object({
  clientId: id,
  threadType: z.enum(['direct', 'channel']),
  threadId: id,
  body: requiredText(MAX_MESSAGE_LENGTH),
});
export type NewMessage = z.infer<typeof newMessage>;
export type ThreadType = NewMessage['threadType'];

export type Acknowledgement = { id: string } | ErrorBody;

export interface Message extends NewMessage {
  id: string;
  /** Its place in the thread, counted from 1. */
  seq: number;
  /** Null, like `sender`, once that account is deleted. */
  senderId: string | null;
  /** In a direct thread, never more than the name: the thread itself describes the person. */
  sender: Pick<Person, 'name' | 'photoUrl' | 'nameOnly'> | null;
  sentAt: string;
  /** An organizer removed it, and its body is empty. */
  removed: boolean;
}

/** A phone that holds a thread's messages as of this version has nothing to fetch. */
export interface ThreadVersion {
  lastSeq: number;
  /** Goes up when messages that were already sent would now read differently. */
  revision: number;
}

export interface MessagePage extends Page<Message>, ThreadVersion {}

/** What Inbox shows of a thread of either type. */
export interface ThreadSummary extends ThreadVersion {
  id: string;
  lastMessage: Message | null;
  readSeq: number;
  /** Counted no further than 100. */
  unread: number;
}

export interface DirectThread extends ThreadSummary {
  type: 'direct';
  /** Null once their account is deleted. */
  person: Person | null;
  editionMet: EditionSummary;
  /** Null once the connection has ended, which leaves the thread read-only. */
  connectedAt: string | null;
}

const NOT_A_SEQ = 'Use the seq of a message, or a nextCursor that this list gave.';
const seq = z.int32(NOT_A_SEQ).min(0, NOT_A_SEQ);
const seqInUrl = z.coerce.number(NOT_A_SEQ).pipe(seq);

export const messageQuery = z.object({
  after: seqInUrl.default(0),
  before: seqInUrl.optional(),
  cursor: seqInUrl.optional(),
});

export const readMark = z.object({ seq });
