import { inTransaction, type Db } from '../db/query.ts';
import { lockEdition } from '../editions/queries.ts';
import { listInvitedUserIds } from '../invitations/queries.ts';
import { tellOfDeparture } from '../memberships/comings-and-goings.ts';
import { refuseIfLastOrganizer } from '../memberships/last-organizer.ts';
import { deleteMembership, insertBar, type Member } from '../memberships/queries.ts';
import { tellOrganizers } from '../memberships/tell-organizers.ts';
import type { Parts } from '../parts.ts';
import { findAccountOf } from './queries.ts';

/** Gives the user's id, if it was a member who had joined. */
async function deleteAndBar(db: Db, organizer: Member, attendeeId: string): Promise<string | null> {
  const { editionId } = organizer;
  // An invitation must not become a member halfway through.
  await lockEdition(db, editionId);
  const account = await findAccountOf(db, editionId, attendeeId);
  if (!account) return null;

  const { userId } = account;
  if (userId) await refuseIfLastOrganizer(db, userId, editionId);
  // Removing yourself is only leaving.
  if (userId && userId !== organizer.userId) await insertBar(db, userId, editionId);
  await deleteMembership(db, attendeeId);
  return userId;
}

/** Removes a member or withdraws an invitation. Doing it twice changes nothing. */
export async function removeAttendee(
  parts: Parts,
  organizer: Member,
  attendeeId: string,
): Promise<void> {
  const { pool, live } = parts;
  const invitedUserIds = await listInvitedUserIds(pool, [attendeeId]);
  const userId = await inTransaction(pool, (db) => deleteAndBar(db, organizer, attendeeId));
  live.tellUsers(invitedUserIds, 'invitations');
  if (userId) await tellOfDeparture(parts, userId, organizer.editionId);
  await tellOrganizers(parts, organizer.editionId, 'attendees', 'roster');
}
