import type { Pool } from 'pg';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Live } from './live/live.ts';
import type { Mailer } from './mailer.ts';
import type { PushSender } from './push/sender.ts';
import type { Settings } from './settings.ts';

/** What the server is built from: everything that reaches outside the process. */
export interface Resources {
  settings: Settings;
  log: Logger;
  pool: Pool;
  /** For scans alone, so that a door never queues behind a hall full of phones. */
  scanPool: Pool;
  mailer: Mailer;
  /** Absent when the operator has set no PUSH_URL. */
  pushSender?: PushSender;
}

/** What every feature's routes, socket handlers and workers are handed. */
export interface Parts extends Resources {
  live: Live;
  jobs: PgBoss;
}
