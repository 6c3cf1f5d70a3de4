import { isSameTopic } from '@wellmet/contract/editions';
import type { Page } from '@wellmet/contract/fields';
import { MAX_INTERESTS, type Side } from '@wellmet/contract/interests';
import { reasonsBetween, type Reason } from '@wellmet/contract/reasons';
import type { Direction, Suggestion, SuggestionFilters } from '@wellmet/contract/suggestions';
import type { Db } from '../db/query.ts';
import { PAGE_LIMIT, pageOf } from '../http/paging.ts';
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

/** Where the previous page ended. */
interface Place {
  total: number;
  name: string;
  id: string;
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

/** Both are indexed by user number. Maps would hold up the server several times as long. */
interface Tally {
  totals: Uint8Array;
  /** Bit n is set for someone who is in group n. */
  groupBits: Uint32Array;
}

function tallyUp(groups: Declarers[]): Tally {
  const size = (groups[0]?.highestNumber ?? 0) + 1;
  const totals = new Uint8Array(size);
  const groupBits = new Uint32Array(size);

  groups.forEach(({ mySide, theirSide, userNumbers }, index) => {
    const worth = mySide === theirSide ? SHARED_WORTH : COMPLEMENT_WORTH;
    for (const user of userNumbers) {
      totals[user] = (totals[user] ?? 0) + worth;
      groupBits[user] = (groupBits[user] ?? 0) | (1 << index);
    }
  });
  return { totals, groupBits };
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

function reasonsFrom(groups: Declarers[], groupBits = 0): Reason[] {
  const theirs = groups.filter((_group, index) => groupBits & (1 << index));
  return reasonsBetween(
    theirs.map(({ topic, mySide }) => ({ topic, side: mySide })),
    theirs.map(({ topic, theirSide }) => ({ topic, side: theirSide })),
  );
}

/** Profiles are read only for the tiers that the page reaches. */
async function rankPage(
  db: Db,
  viewer: Member,
  filters: SuggestionFilters,
  after?: Place,
): Promise<RankedSuggestion[]> {
  const groups = await listDeclarers(db, viewer);
  // A reason that fits the filters puts a person on the list. Their other reasons still count.
  const fitting = groups.filter((group) => fitsFilters(group, filters));
  const { totals, groupBits } = tallyUp(groups);
  const page: RankedSuggestion[] = [];

  for (const { total, users } of rankInTiers(fitting, totals)) {
    if (after && total > after.total) continue;
    const people = await listSuggestible(
      db,
      viewer,
      users,
      total === after?.total ? after : undefined,
    );
    for (const { number, person } of people) {
      page.push({ total, person, reasons: reasonsFrom(groups, groupBits[number]) });
      if (page.length === PAGE_LIMIT) return page;
    }
  }
  return page;
}

/** One page of the rule's order. */
export async function suggest(
  db: Db,
  viewer: Member,
  filters: SuggestionFilters,
  after?: Place,
): Promise<Page<Suggestion>> {
  return pageOf(
    await rankPage(db, viewer, filters, after),
    ({ total, person }) => [total, person.name, person.id],
    ({ person, reasons }) => ({ person, reasons }),
  );
}
