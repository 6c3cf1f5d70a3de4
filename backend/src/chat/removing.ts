import type { Parts } from '../parts.ts';
import { markRemoved } from './message-queries.ts';

/** Erases a message's text, on the server and on the phones that hold it. */
export async function removeMessage({ pool, live }: Parts, messageId: string): Promise<void> {
  const readers = await markRemoved(pool, messageId);
  if (readers?.type === 'channel') live.tellEdition(readers.editionId, 'inbox');
  if (readers?.type === 'direct') live.tellUsers(readers.pairIds, 'inbox');
}
