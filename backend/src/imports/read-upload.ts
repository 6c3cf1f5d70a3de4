import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { ImportKind } from '@wellmet/contract/imports';
import type { Logger } from 'pino';
import { Refusal } from '../http/errors.ts';
import type { Failure, ReadingOf } from './reader.ts';
import type { Upload } from './reading.ts';

const MAX_HEAP_MEGABYTES = 256;
const MANY_ROWS = 10_000;

// Each one is held in the server's memory until its turn.
const MAX_WAITING_FILES = 10;

/** Counted from the latest file. It limits that file's time, and frees an idle reader's memory. */
const READER_LIFETIME_MS = 60_000;

type ReadUpload = <Kind extends ImportKind>(kind: Kind, upload: Upload) => Promise<ReadingOf<Kind>>;

interface Reader {
  child: ChildProcess;
  lifetime: NodeJS.Timeout;
}

function startReader(): Reader {
  // tsx's CommonJS loader starts in half the time of its ES module one.
  const entry = ['--require=tsx/cjs', '--eval', "require('./reader.ts')"];
  const memory = [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, '--optimize-for-size'];
  const child = spawn(process.execPath, [...memory, ...entry], {
    cwd: import.meta.dirname,
    // It gets no secrets, and no daylight saving, in which date libraries would move some times.
    env: { TZ: 'UTC' },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  // An idle reader must not keep a stopping server alive. It ends when its channel closes.
  child.unref();
  child.channel?.unref();
  return { child, lifetime: setTimeout(() => child.kill(), READER_LIFETIME_MS).unref() };
}

function hasEnded({ child }: Reader): boolean {
  return child.killed || child.exitCode !== null || child.signalCode !== null;
}

async function answerFrom<Answer extends object>(
  child: ChildProcess,
  log: Logger,
): Promise<Answer> {
  const listening = new AbortController();
  const death = once(child, 'exit', listening).then(() => {
    throw child.signalCode
      ? new Refusal('too-large', 'That file takes too much time or memory to read. Split it up.')
      : new Error(`The file reader ended with code ${child.exitCode}.`);
  });
  const [answer] = (await Promise.race([once(child, 'message', listening), death]).finally(() =>
    listening.abort(),
  )) as [Answer | Failure];

  if (!('error' in answer)) return answer;
  if (answer.err) log.error({ err: answer.err }, 'reading a file failed');
  throw new Refusal(answer.error.code, answer.error.message);
}

/**
 * Files are read in another process, one at a time. A large one takes seconds, which door scans
 * and chat must not wait for, and a small workbook can still swell to fill all memory.
 */
export function createUploadReader(log: Logger): ReadUpload {
  let reader: Reader | undefined;
  let lastTurn = Promise.resolve();
  let waiting = 0;

  return <Kind extends ImportKind>(kind: Kind, upload: Upload) => {
    if (waiting >= MAX_WAITING_FILES) {
      throw new Refusal('rate-limited', 'Other imports are under way. Try again in a minute.');
    }
    waiting += 1;
    const reading = lastTurn.then(async () => {
      if (!reader || hasEnded(reader)) reader = startReader();
      reader.lifetime.refresh();
      reader.child.send({ kind, upload });
      const answer = await answerFrom<ReadingOf<Kind>>(reader.child, log);
      // Only by ending does the reader give back the memory that the server needs next.
      if (answer.rows.length > MANY_ROWS) reader.child.kill();
      return answer;
    });
    lastTurn = Promise.allSettled([reading]).then(() => {
      waiting -= 1;
    });
    return reading;
  };
}
