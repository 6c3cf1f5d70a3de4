import { randomUUID } from 'node:crypto';
import type { Edition, NewEdition } from '@wellmet/contract/editions';
import { insertChannel, joinArrivalChannels } from '../channels/queries.ts';
import type { Db } from '../db/query.ts';
import { orNotFound, Refusal } from '../http/errors.ts';
import {
  claimInvitation,
  insertMembership,
  isBarred,
  listOrganizerIds,
} from '../memberships/queries.ts';
import { unusedInviteCode } from './invite-code.ts';
import { findEdition, insertEdition, lockEdition } from './queries.ts';

/** Creates an edition with its first organizer. A retry with the same id gives the same one. */
export async function createEdition(db: Db, userId: string, input: NewEdition): Promise<Edition> {
  const id = input.id ?? randomUUID();
  const existing = await findEdition(db, userId, id);
  if (existing) return existing;

  const inviteCode = await unusedInviteCode(db);
  await insertEdition(db, { ...input, id, inviteCode, createdBy: userId });
  await insertMembership(db, userId, id, 'organizer');
  await insertChannel(db, id, { name: 'General', joinedOnArrival: true });
  await joinArrivalChannels(db, userId, id);
  return orNotFound(await findEdition(db, userId, id));
}

/** Lets in someone who holds the invite code or an invitation. Joining twice changes nothing. */
export async function joinEdition(db: Db, userId: string, editionId: string): Promise<Edition> {
  const existing = await findEdition(db, userId, editionId);
  if (existing) return existing;

  // An invitation written at this very moment must not become a second membership.
  await lockEdition(db, editionId);
  if (await isBarred(db, userId, editionId)) throw new Refusal('barred');
  // Claimed first, so that someone who was invited as an organizer can take the edition over.
  await claimInvitation(db, userId, editionId);
  if ((await listOrganizerIds(db, editionId)).length === 0) throw new Refusal('edition-closed');

  await insertMembership(db, userId, editionId, 'attendee');
  await joinArrivalChannels(db, userId, editionId);
  return orNotFound(await findEdition(db, userId, editionId));
}
