import { randomUUID } from 'node:crypto';
import {
  MAX_ROOMS,
  MAX_SESSIONS,
  MAX_TRACKS,
  nextTrackColor,
  type Room,
  type Track,
} from '@wellmet/contract/agenda';
import type { EditionSummary } from '@wellmet/contract/editions';
import type { ImportedRow, ImportReport } from '@wellmet/contract/imports';
import { insertRoom, listRooms } from '../../agenda/room-queries.ts';
import { insertTrack, listTracks } from '../../agenda/track-queries.ts';
import type { Db } from '../../db/query.ts';
import { refuseIfOver, type Reading } from '../reading.ts';
import { reportOf } from '../report.ts';
import { stepFor, type Step } from './changes.ts';
import { matchSessions } from './matching.ts';
import { listStoredSessions, upsertSessions, type StoredSession } from './queries.ts';
import type { SessionRow } from './session-row.ts';
import { warnOfLeftOut, warnOfOverlaps, warnOfReplaced } from './warnings.ts';

interface Plan {
  newRooms: Room[];
  newTracks: Track[];
  toWrite: StoredSession[];
  report: ImportReport;
}

/** The names that are new in any letter case, each as it is first spelled. */
function newNames(names: string[], existing: { name: string }[]): string[] {
  const taken = new Set(existing.map(({ name }) => name.toLowerCase()));
  const fresh: string[] = [];
  for (const name of names) {
    if (name && !taken.has(name.toLowerCase())) fresh.push(name);
    taken.add(name.toLowerCase());
  }
  return fresh;
}

async function planRooms(db: Db, editionId: string, sessions: StoredSession[]): Promise<Room[]> {
  const existing = await listRooms(db, editionId);
  const names = newNames(
    sessions.map(({ room }) => room),
    existing,
  );
  refuseIfOver(MAX_ROOMS, 'room', existing.length + names.length);
  return names.map((name) => ({ id: randomUUID(), name, mapX: null, mapY: null }));
}

async function planTracks(db: Db, editionId: string, sessions: StoredSession[]): Promise<Track[]> {
  const existing = await listTracks(db, editionId);
  const names = newNames(
    sessions.map(({ track }) => track),
    existing,
  );
  refuseIfOver(MAX_TRACKS, 'track', existing.length + names.length);
  return names.map((name, index) => ({
    id: randomUUID(),
    name,
    color: nextTrackColor(existing.length + index),
  }));
}

function listed({ row, after, changes }: Step): ImportedRow {
  return { row, title: after.title, startsAt: after.start, details: [after.room], changes };
}

async function plan(db: Db, edition: EditionSummary, reading: Reading<SessionRow>): Promise<Plan> {
  const existing = await listStoredSessions(db, edition.id);
  const matches = matchSessions(reading.rows, existing, edition.timezone);
  const steps = reading.rows.map((row) => stepFor(row, matches.get(row)));
  const matched = new Set(matches.values());
  const leftOut = existing.filter((session) => !matched.has(session));
  refuseIfOver(MAX_SESSIONS, 'session', steps.length + leftOut.length);

  const toWrite = steps
    .filter(({ before, after, changes }) => changes.length > 0 || before?.id !== after.id)
    .map(({ after }) => after);
  return {
    toWrite,
    newRooms: await planRooms(db, edition.id, toWrite),
    newTracks: await planTracks(db, edition.id, toWrite),
    report: reportOf({
      ...reading,
      added: steps.filter(({ before }) => !before).map(listed),
      known: steps.filter(({ before }) => before).map(listed),
      warnings: [
        ...reading.warnings,
        ...warnOfReplaced(steps),
        ...warnOfOverlaps([...leftOut, ...steps.map(({ after }) => after)]),
        ...warnOfLeftOut(leftOut),
      ],
    }),
  };
}

export async function previewAgenda(
  db: Db,
  edition: EditionSummary,
  reading: Reading<SessionRow>,
): Promise<ImportReport> {
  return (await plan(db, edition, reading)).report;
}

/** Call inside a transaction that has locked the edition. */
export async function importAgenda(
  db: Db,
  edition: EditionSummary,
  reading: Reading<SessionRow>,
): Promise<ImportReport> {
  const { newRooms, newTracks, toWrite, report } = await plan(db, edition, reading);
  for (const room of newRooms) await insertRoom(db, edition.id, room);
  for (const track of newTracks) await insertTrack(db, edition.id, track);
  await upsertSessions(db, edition.id, toWrite);
  return report;
}
