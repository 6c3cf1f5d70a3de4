import type { ConnectionOutcome, NewConnection } from '@wellmet/contract/connections';
import { lockUsers } from '../accounts/queries.ts';
import { isBlockedWith } from '../blocks/queries.ts';
import { deleteContact, findContact, keepContactIfNoted } from '../contacts/queries.ts';
import type { Db } from '../db/query.ts';
import { orNotFound, Refusal } from '../http/errors.ts';
import { findReasons } from '../interests/queries.ts';
import type { Member } from '../memberships/queries.ts';
import { findInDirectory } from '../people/queries.ts';
import {
  accept,
  countUnansweredToday,
  deleteByPair,
  findByPair,
  findIdByConnectCode,
  insertRequest,
  listRequests,
} from './queries.ts';

const UNANSWERED_PER_DAY = 50;

export async function findAddresseeId(
  db: Db,
  sender: Member,
  { userId, connectCode = '' }: NewConnection,
): Promise<string> {
  const addresseeId = userId ?? (await findIdByConnectCode(db, sender, connectCode));
  if (!addresseeId) throw new Refusal('connect-code-not-found');
  if (addresseeId === sender.userId) {
    throw new Refusal('invalid-input', 'You cannot connect with yourself.');
  }
  return addresseeId;
}

export async function lockUnblockedPair(db: Db, userId: string, otherId: string): Promise<void> {
  await lockUsers(db, [userId, otherId]);
  if (await isBlockedWith(db, userId, otherId)) throw new Refusal('not-found');
}

/** Sends a request. A repeat changes nothing, and one that crosses theirs accepts it. */
export async function requestConnection(
  db: Db,
  sender: Member,
  addresseeId: string,
  input: NewConnection,
): Promise<void> {
  await lockUnblockedPair(db, sender.userId, addresseeId);

  const existing = await findByPair(db, sender.userId, addresseeId);
  if (existing) {
    if (existing.addresseeId === sender.userId) await accept(db, existing.id);
    return;
  }

  // Showing the code in person is consent to a request. Without it, they must be visible.
  if (!input.connectCode) orNotFound(await findInDirectory(db, sender, addresseeId));
  if ((await countUnansweredToday(db, sender.userId)) >= UNANSWERED_PER_DAY) {
    throw new Refusal(
      'daily-limit',
      `You have ${UNANSWERED_PER_DAY} unanswered requests from the last day. Try again tomorrow.`,
    );
  }

  await insertRequest(db, {
    id: input.id,
    editionId: sender.editionId,
    requesterId: sender.userId,
    addresseeId,
    note: input.note ?? '',
    reasons: await findReasons(db, sender.userId, addresseeId, sender.editionId),
  });
}

export async function describePair(
  db: Db,
  userId: string,
  otherId: string,
): Promise<ConnectionOutcome> {
  const { id, status } = orNotFound(await findByPair(db, userId, otherId));
  if (status === 'accepted') {
    return { id, status, contact: await findContact(db, userId, otherId) };
  }
  const [request] = await listRequests(db, userId, id);
  return { id, status: 'pending', request };
}

/** Ends a pair's connection for both. The other person keeps a note that they wrote. */
export async function endConnection(db: Db, userId: string, otherId: string): Promise<void> {
  await lockUsers(db, [userId, otherId]);
  await keepContactIfNoted(db, otherId, userId);
  await deleteContact(db, userId, otherId);
  await deleteByPair(db, userId, otherId);
}
