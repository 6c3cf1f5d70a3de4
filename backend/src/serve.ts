import { migrate } from './db/migrate.ts';
import { createPool } from './db/pool.ts';
import { createLog } from './log.ts';
import { createMailer } from './mailer.ts';
import { createPushSender } from './push/sender.ts';
import { startServer, type RunningServer } from './server.ts';
import type { Settings } from './settings.ts';

/** Migrates the database, then runs the server on the resources that the settings name. */
export async function serve(settings: Settings): Promise<RunningServer> {
  const log = createLog(settings);
  await migrate(settings.DATABASE_URL);

  const onLost = (err: Error): void => log.warn({ err }, 'connection lost');
  const pool = createPool(settings.DATABASE_URL, onLost);
  const scanPool = createPool(settings.DATABASE_URL, onLost);
  const mailer = createMailer(settings);
  const pushSender = createPushSender(settings);
  const server = await startServer({ settings, log, pool, scanPool, mailer, pushSender });
  log.info({ port: server.port }, 'listening');

  return {
    ...server,
    async stop() {
      await server.stop();
      mailer.close();
      await Promise.all([pool.end(), scanPool.end()]);
      log.info('stopped');
    },
  };
}
