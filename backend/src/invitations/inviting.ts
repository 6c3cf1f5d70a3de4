import type { Invitee } from '@wellmet/contract/invitations';
import type PgBoss from 'pg-boss';
import type { Db } from '../db/query.ts';
import { lockEdition } from '../editions/queries.ts';
import type { Member } from '../memberships/queries.ts';
import type { Parts } from '../parts.ts';
import { insertMails } from './mail-queries.ts';
import { insertInvitations, listInvitedUserIds } from './queries.ts';
import { wakeInvitationWorker } from './worker.ts';

/**
 * Invites people and queues one e-mail to each, inside the caller's transaction. It passes over
 * anyone who is a member, invited already or barred, and gives the new memberships' ids.
 */
export async function inviteMany(
  db: Db,
  jobs: PgBoss,
  organizer: Member,
  invitees: Invitee[],
): Promise<string[]> {
  // Someone who is joining at this very moment must not be invited as well.
  await lockEdition(db, organizer.editionId);
  const membershipIds = await insertInvitations(db, organizer.editionId, invitees);
  await insertMails(db, organizer.userId, membershipIds);
  await wakeInvitationWorker(db, jobs);
  return membershipIds;
}

/** Call after the commit, so that anyone who has the app open sees their invitation at once. */
export async function tellInvited({ pool, live }: Parts, membershipIds: string[]): Promise<void> {
  live.tellUsers(await listInvitedUserIds(pool, membershipIds), 'invitations');
}
