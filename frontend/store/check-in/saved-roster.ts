// The roster is saved in two files. The large one is written seldom; the small one holds the people
// who have changed since, and is written whenever the server sends more of them.
import { createAction } from '@reduxjs/toolkit';
import type { RosterEntry, RosterUpdate } from '@wellmet/contract/check-in-roster';
import { copiesDistrusted } from '../saved/copy';
import { byBadgeHash } from './door-list';
import { organizerReducer } from './organizer-reducer';

const MOST_CHANGES_KEPT_APART = 2000;

export interface RosterBase {
  version: string;
  people: RosterEntry[];
}

export interface RosterChanges {
  /** The base that they belong on. The app can be killed between writing the two files. */
  baseVersion: string;
  /** Of both together. Without it, the whole roster is downloaded again. */
  version?: string;
  /** When the server last said that nothing was missing. */
  checkedAt: number;
  people: RosterEntry[];
}

export interface SavedRoster {
  base: RosterBase;
  changes: RosterChanges;
}

export const rosterChecked = createAction<{ editionId: string } & SavedRoster>('rosterChecked');

export const rosterBaseReducer = organizerReducer<RosterBase>((builder) =>
  builder.addCase(rosterChecked, ({ entries }, { payload }) => {
    entries[payload.editionId] = payload.base;
  }),
);

export const rosterChangesReducer = organizerReducer<RosterChanges>((builder) =>
  builder
    .addCase(rosterChecked, ({ entries }, { payload }) => {
      entries[payload.editionId] = payload.changes;
    })
    .addCase(copiesDistrusted, ({ entries }) => {
      for (const changes of Object.values(entries)) delete changes.version;
    }),
);

function asNewBase(version: string, people: RosterEntry[]): SavedRoster {
  return {
    base: { version, people },
    changes: { baseVersion: version, version, checkedAt: Date.now(), people: [] },
  };
}

export function updatedRoster(held: SavedRoster | undefined, update: RosterUpdate): SavedRoster {
  const { version, voidedBadgeHashes } = update;
  if (!held || update.isWhole) return asNewBase(version, update.people);

  const people = [...byBadgeHash([...held.changes.people, ...update.people]).values()];
  // Someone who is gone must be erased from the large file too.
  if (voidedBadgeHashes.length === 0 && people.length <= MOST_CHANGES_KEPT_APART) {
    return { ...held, changes: { ...held.changes, version, checkedAt: Date.now(), people } };
  }

  const everyone = byBadgeHash([...held.base.people, ...people]);
  for (const badgeHash of voidedBadgeHashes) everyone.delete(badgeHash);
  return asNewBase(version, [...everyone.values()]);
}
