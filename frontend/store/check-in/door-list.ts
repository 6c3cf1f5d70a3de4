import type { Scan } from '@wellmet/contract/check-in';
import { placeOf, type RosterEntry } from '@wellmet/contract/check-in-roster';
import { hasEveryWord, searchWords } from '@wellmet/contract/search';

/** A scan that this phone made, with what it knows of the person. */
export interface DoorScan {
  editionId: string;
  scan: Scan;
  badgeHash: string;
  name: string;
}

/** By badge hash. */
type People = ReadonlyMap<string, RosterEntry>;

/** Everyone as this door knows them. It has two layers, so that a scan never copies the large one. */
export interface DoorList {
  saved: People;
  newer: People;
}

export function byBadgeHash(people: RosterEntry[] = []): Map<string, RosterEntry> {
  return new Map(people.map((person) => [person.badgeHash, person]));
}

export function findPerson({ saved, newer }: DoorList, badgeHash: string): RosterEntry | undefined {
  return newer.get(badgeHash) ?? saved.get(badgeHash);
}

/** Lays this phone's latest scans and undos over what it last heard from the server. */
export function withOwnScans(list: DoorList, scans: DoorScan[], undone: DoorScan[]): DoorList {
  const result = { saved: list.saved, newer: new Map(list.newer) };

  for (const { scan, badgeHash } of undone) {
    const person = findPerson(result, badgeHash);
    if (!person) continue;
    const { [placeOf(scan.sessionId)]: at, ...checkIns } = person.checkIns;
    if (at === scan.at) result.newer.set(badgeHash, { ...person, checkIns });
  }

  const undoneIds = new Set(undone.map(({ scan }) => scan.id));
  for (const { scan, badgeHash } of scans) {
    const person = findPerson(result, badgeHash);
    const place = placeOf(scan.sessionId);
    if (!person || person.checkIns[place] || undoneIds.has(scan.id)) continue;
    const checkIns = { ...person.checkIns, [place]: scan.at };
    result.newer.set(badgeHash, { ...person, checkIns });
  }
  return result;
}

export function filterPeople(
  { saved, newer }: DoorList,
  matches: (person: RosterEntry) => boolean,
): RosterEntry[] {
  const unchanged = [...saved.values()].filter(
    (person) => matches(person) && !newer.has(person.badgeHash),
  );
  return [...unchanged, ...[...newer.values()].filter(matches)];
}

export function searchPeople(list: DoorList, query: string): RosterEntry[] {
  const words = searchWords(query);
  return filterPeople(list, ({ searchText }) => hasEveryWord(searchText, words));
}
