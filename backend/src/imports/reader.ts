// The entry point of the process in which `readUpload` has files read.
import type { ErrorBody } from '@wellmet/contract/errors';
import type { ImportKind } from '@wellmet/contract/imports';
import { Refusal } from '../http/errors.ts';
import { readSessions } from './agenda/read.ts';
import { readAttendees } from './attendees/read.ts';
import type { Upload } from './reading.ts';

const READERS = { attendees: readAttendees, agenda: readSessions };

export type ReadingOf<Kind extends ImportKind> = Awaited<ReturnType<(typeof READERS)[Kind]>>;

export interface Failure extends ErrorBody {
  /** An error that no reader expected, for the log. */
  err?: unknown;
}

function asFailure(err: unknown): Failure {
  return err instanceof Refusal ? err.body : { ...new Refusal('unreadable-file').body, err };
}

process.on('message', async ({ kind, upload }: { kind: ImportKind; upload: Upload }) => {
  process.send?.(await READERS[kind](upload).catch(asFailure));
});
