import { isSameTopic } from '@wellmet/contract/editions';
import { MAX_INTERESTS, type Side } from '@wellmet/contract/interests';
import { reasonsBetween, type Reason } from '@wellmet/contract/reasons';
import type { Direction, Suggestion, SuggestionFilters } from '@wellmet/contract/suggestions';
import type { Db } from '../db/query.ts';
import { PAGE_LIMIT } from '../http/paging.ts';
import type { Member } from '../memberships/queries.ts';
import { listDeclarers, listSuggestible, type Declarers } from './queries.ts';

const COMPLEMENT_WORTH = 2;
const SHARED_WORTH = 1;
const HIGHEST_TOTAL = MAX_INTERESTS * COMPLEMENT_WORTH;

const THEIR_SIDE: Record<Direction, Side> = {
  'offers-what-i-seek': 'offer',
  'seeks-what-i-offer': 'seek',
};

interface RankedSuggestion extends Suggestion {
  /** Decides the order, and is never shown. */
  total: number;
}

interface Tier {
  total: number;
  users: number[];
}

function fitsFilters(group: Declarers, { topic, direction }: SuggestionFilters): boolean {
  if (topic && !isSameTopic(topic, group.topic)) return false;
  return (
    !direction || (group.theirSide === THEIR_SIDE[direction] && group.mySide !== group.theirSide)
  );
}

/** Each person's total, at their number. A Map would hold up the server ten times as long. */
function addUpTotals(groups: Declarers[]): Uint8Array {
  const highestIn = ({ userNumbers }: Declarers): number =>
    userNumbers.reduce((highest, user) => Math.max(highest, user), 0);
  const totals = new Uint8Array(Math.max(0, ...groups.map(highestIn)) + 1);

  for (const { mySide, theirSide, userNumbers } of groups) {
    const worth = mySide === theirSide ? SHARED_WORTH : COMPLEMENT_WORTH;
    for (const user of userNumbers) totals[user] = (totals[user] ?? 0) + worth;
  }
  return totals;
}

/** The people in these groups, once each, in tiers of equal total, highest first. */
function rankInTiers(groups: Declarers[], totals: Uint8Array): Tier[] {
  const tiers = Array.from({ length: HIGHEST_TOTAL + 1 }, (_, total): Tier => ({
    total,
    users: [],
  }));
  const isPlaced = new Uint8Array(totals.length);

  for (const { userNumbers } of groups) {
    for (const user of userNumbers) {
      if (!isPlaced[user]) tiers[totals[user] ?? 0]?.users.push(user);
      isPlaced[user] = 1;
    }
  }
  return tiers.filter(({ users }) => users.length > 0).reverse();
}

function reasonsFor(user: number, groups: Declarers[]): Reason[] {
  const theirs = groups.filter(({ userNumbers }) => userNumbers.includes(user));
  return reasonsBetween(
    theirs.map(({ topic, mySide }) => ({ topic, side: mySide })),
    theirs.map(({ topic, theirSide }) => ({ topic, side: theirSide })),
  );
}

/** One page of the rule's order. Profiles are read only for the tiers that the page reaches. */
export async function suggest(
  db: Db,
  viewer: Member,
  filters: SuggestionFilters,
  after?: { total: number; name: string; id: string },
): Promise<RankedSuggestion[]> {
  const groups = await listDeclarers(db, viewer);
  // A reason that fits the filters puts a person on the list. Their other reasons still count.
  const fitting = groups.filter((group) => fitsFilters(group, filters));
  const page: RankedSuggestion[] = [];

  for (const { total, users } of rankInTiers(fitting, addUpTotals(groups))) {
    if (after && total > after.total) continue;
    const people = await listSuggestible(
      db,
      viewer,
      users,
      total === after?.total ? after : undefined,
    );
    for (const { number, person } of people) {
      page.push({ total, person, reasons: reasonsFor(number, groups) });
      if (page.length === PAGE_LIMIT) return page;
    }
  }
  return page;
}
