import type { Interest, Side } from './interests.ts';
import { compareNames } from './search.ts';

const RULES_IN_ORDER = ['complement', 'shared'] as const;

export interface Reason {
  rule: (typeof RULES_IN_ORDER)[number];
  topic: string;
  mySide: Side;
  theirSide: Side;
}

function compareReasons(first: Reason, second: Reason): number {
  const byRule = RULES_IN_ORDER.indexOf(first.rule) - RULES_IN_ORDER.indexOf(second.rule);
  return byRule || compareNames(first.topic, second.topic);
}

/** Why two people should meet: one reason for each topic that both declared. */
export function reasonsBetween(mine: Interest[], theirs: Interest[]): Reason[] {
  const reasons: Reason[] = [];
  for (const { topic, side: mySide } of mine) {
    const theirSide = theirs.find((interest) => interest.topic === topic)?.side;
    if (!theirSide) continue;
    const rule = mySide === theirSide ? 'shared' : 'complement';
    reasons.push({ rule, topic, mySide, theirSide });
  }
  return reasons.sort(compareReasons);
}

/** The same reasons as the other person reads them. */
export function fromTheOtherSide(reasons: Reason[]): Reason[] {
  return reasons.map((reason) => ({
    ...reason,
    mySide: reason.theirSide,
    theirSide: reason.mySide,
  }));
}
