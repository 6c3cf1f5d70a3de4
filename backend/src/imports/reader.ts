// Runs in the child process that read-upload.ts starts.
import type { ErrorBody } from '@wellmet/contract/errors';
import type { ImportKind } from '@wellmet/contract/imports';
import { Refusal } from '../http/errors.ts';
import { readSessions } from './agenda/read.ts';
import { readAttendees } from './attendees/read.ts';
import { openFile, warnOfEncoding } from './files/open-file.ts';
import type { Reading, Upload } from './reading.ts';

const READERS = { attendees: readAttendees, agenda: readSessions };

export type ReadingOf<Kind extends ImportKind> = Awaited<ReturnType<(typeof READERS)[Kind]>>;

export interface Failure extends ErrorBody {
  /** An error that no reader expected, for the log. */
  err?: unknown;
}

async function read(kind: ImportKind, upload: Upload): Promise<Reading<unknown>> {
  const file = openFile(upload);
  const reading = await READERS[kind](file, upload);
  return { ...reading, warnings: [...warnOfEncoding(file.encoding), ...reading.warnings] };
}

function asFailure(err: unknown): Failure {
  return err instanceof Refusal ? err.body : { ...new Refusal('unreadable-file').body, err };
}

process.on('message', async ({ kind, upload }: { kind: ImportKind; upload: Upload }) => {
  process.send?.(await read(kind, upload).catch(asFailure));
});
