import { randomUUID } from 'node:crypto';
import type { FieldChange } from '@wellmet/contract/imports';
import type { Numbered } from '../reading.ts';
import { excerpt } from '../wording.ts';
import { DEFAULT_ROOM } from './matching.ts';
import type { StoredSession } from './queries.ts';
import type { SessionRow } from './session-row.ts';

/** What one row does to the agenda. */
export interface Step {
  row: number;
  /** Absent if the row adds a session. */
  before?: StoredSession;
  after: StoredSession;
  changes: FieldChange[];
}

function changesBetween(before: StoredSession, after: StoredSession): FieldChange[] {
  const written = (['title', 'start', 'end', 'speakers', 'description'] as const).filter(
    (field) => String(before[field]) !== String(after[field]),
  );
  const named = (['room', 'track'] as const).filter(
    (field) => before[field].toLowerCase() !== after[field].toLowerCase(),
  );
  return [...written, ...named].map((field) => ({
    field,
    before: excerpt(field === 'speakers' ? before.speakers.join(', ') : before[field]),
  }));
}

export function stepFor(given: Numbered<SessionRow>, before?: StoredSession): Step {
  const after = {
    sessionId: before?.sessionId ?? randomUUID(),
    id: given.id || (before?.id ?? ''),
    title: given.title,
    start: given.start,
    end: given.end,
    room: given.room || (before?.room ?? DEFAULT_ROOM),
    track: given.track ?? before?.track ?? '',
    description: given.description ?? before?.description ?? '',
    speakers: given.speakers ?? before?.speakers ?? [],
  };
  return { row: given.row, before, after, changes: before ? changesBetween(before, after) : [] };
}
