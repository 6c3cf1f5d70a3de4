import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import PgBoss from 'pg-boss';
import { forJobs } from './db/query.ts';
import { SOCKET_HANDLERS, WORKERS } from './features.ts';
import { createApp } from './http/app.ts';
import { createLive } from './live/live.ts';
import { createSocketServer } from './live/socket-server.ts';
import type { Parts, Resources } from './parts.ts';
import { StartupError } from './settings.ts';

// Longer than a proxy keeps an idle connection, or it would send on one that is being closed.
const KEEP_ALIVE_MS = 65_000;

export interface RunningServer {
  port: number;
  parts: Parts;
  /** Lets the requests and jobs that are under way finish first. */
  stop: () => Promise<void>;
}

export async function startServer(resources: Resources): Promise<RunningServer> {
  const { settings, log, pool } = resources;

  const jobs = new PgBoss({ db: forJobs(pool) });
  jobs.on('error', (err) => log.warn({ err }, 'job queue failed'));
  await jobs.start();

  const io = createSocketServer(pool);
  const parts: Parts = { ...resources, jobs, live: createLive(io) };
  for (const handler of SOCKET_HANDLERS) io.on('connection', handler(parts));
  for (const startWorker of WORKERS) await startWorker(parts);

  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(parts));
  io.attach(http);
  await once(http.listen(settings.PORT), 'listening').catch(() => {
    throw new StartupError(`Port ${settings.PORT} is not free. Set PORT to another one.`);
  });

  return {
    port: (http.address() as AddressInfo).port,
    parts,
    async stop() {
      await io.close();
      await jobs.stop({ timeout: 10_000 });
    },
  };
}
