import { z } from 'zod';
import type { DirectThread, Message, ThreadSummary } from './chat.ts';
import { id, requiredText } from './fields.ts';

export const MAX_CHANNELS = 200;
export const MAX_CHANNEL_NAME_LENGTH = 80;

export interface Channel extends ThreadSummary {
  type: 'channel';
  /** The same as `id`. */
  threadId: string;
  editionId: string;
  name: string;
  archived: boolean;
  /** Whether it is in the caller's Inbox. Any member can read it either way. */
  joined: boolean;
}

export type Thread = DirectThread | Channel;

/** A channel's message on the organizer side, where blocks do not apply. */
export interface Post extends Pick<Message, 'id' | 'seq' | 'body' | 'sentAt'> {
  sender: { name: string } | null;
}

const channelDetails = z.object({ name: requiredText(MAX_CHANNEL_NAME_LENGTH) });

export const newChannel = channelDetails.extend({ id: id.optional() });
export type NewChannel = z.infer<typeof newChannel>;

export const channelChanges = channelDetails.extend({ archived: z.boolean() }).partial();
export type ChannelChanges = z.infer<typeof channelChanges>;
