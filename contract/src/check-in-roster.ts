import { isAccepted, verdictOf, type Scan, type ScanResult } from './check-in.ts';

/** How many hexadecimal digits of a token's SHA-256 the roster holds. */
export const BADGE_HASH_LENGTH = 24;

/** What a door knows of a person: never their e-mail address, nor the badge's own token. */
export interface RosterEntry {
  id: string;
  name: string;
  company: string;
  /** Name and company after foldForSearch. */
  searchText: string;
  badgeHash: string;
  allowedSessionIds: string[];
  /** The time of each check-in, by `placeOf`. */
  checkIns: Record<string, string>;
}

export interface RosterUpdate {
  /** Sent back as If-None-Match, it asks for only what has changed since. */
  version: string;
  /** Whether `people` is everyone, or only those who are new or changed. */
  isWhole: boolean;
  people: RosterEntry[];
  voidedBadgeHashes: string[];
}

export const ENTRANCE = 'entrance';

export function placeOf(sessionId: string | null | undefined): string {
  return sessionId ?? ENTRANCE;
}

/** What the server would answer, as far as the roster can tell. */
export function resultFromRoster(
  scan: Scan,
  person: RosterEntry | undefined,
  isRestricted: boolean,
): ScanResult {
  const place = placeOf(scan.sessionId);
  const earlier = person?.checkIns[place];
  const verdict = verdictOf({
    isRegistered: person !== undefined,
    isRestricted,
    isOnAccessList: person?.allowedSessionIds.includes(place) ?? false,
    wasCheckedIn: earlier !== undefined,
  });
  return {
    id: scan.id,
    verdict,
    checkedInAt: isAccepted(verdict) ? (earlier ?? scan.at) : null,
    attendee: person ? { name: person.name, company: person.company } : null,
  };
}
