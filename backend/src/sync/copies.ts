import type { List } from '@wellmet/contract/fields';
import type { AccountCopyName, EditionCopyName } from '@wellmet/contract/sync';
import { getUser } from '../accounts/queries.ts';
import { listSavedSessionIds } from '../agenda/schedule-queries.ts';
import { listAnnouncements } from '../announcements/queries.ts';
import { listBlocked } from '../blocks/queries.ts';
import { listThreads } from '../chat/inbox.ts';
import { findBadge } from '../check-in/queries.ts';
import { listRequests } from '../connections/queries.ts';
import { listContacts } from '../contacts/queries.ts';
import type { Db } from '../db/query.ts';
import { listInterests } from '../interests/queries.ts';
import { listInvitations } from '../invitations/queries.ts';
import type { Member } from '../memberships/queries.ts';
import { listSponsors } from '../sponsors/queries.ts';
import { listHidden } from '../suggestions/hidden-queries.ts';
import { suggest } from '../suggestions/matching-rule.ts';

function asList<Item>(items: Item[]): List<Item> {
  return { items };
}

export const ACCOUNT_READS: Record<AccountCopyName, (db: Db, userId: string) => Promise<unknown>> =
  {
    me: getUser,
    invitations: (db, userId) => listInvitations(db, userId).then(asList),
    connections: (db, userId) => listRequests(db, userId).then(asList),
    contacts: (db, userId) => listContacts(db, userId).then(asList),
    blocks: (db, userId) => listBlocked(db, userId).then(asList),
    threads: (db, userId) => listThreads(db, userId).then(asList),
  };

export const EDITION_READS: Record<EditionCopyName, (db: Db, member: Member) => Promise<unknown>> =
  {
    interests: (db, { userId, editionId }) => listInterests(db, userId, editionId).then(asList),
    suggestions: (db, member) => suggest(db, member, {}),
    hidden: (db, member) => listHidden(db, member).then(asList),
    schedule: (db, member) => listSavedSessionIds(db, member).then(asList),
    sponsors: (db, { editionId }) => listSponsors(db, editionId).then(asList),
    badge: (db, { membershipId }) => findBadge(db, membershipId),
    announcements: (db, { editionId }) => listAnnouncements(db, editionId).then(asList),
  };
