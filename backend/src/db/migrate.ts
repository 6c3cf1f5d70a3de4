import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { StartupError } from '../settings.ts';
import { isDatabaseUnreachable } from './failures.ts';

const NO_DATABASE =
  'PostgreSQL does not answer: start it, or set DATABASE_URL to the address of a running server.';

export async function migrate(databaseUrl: string): Promise<void> {
  try {
    await runner({
      databaseUrl,
      dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } catch (error) {
    throw isDatabaseUnreachable(error) ? new StartupError(NO_DATABASE) : error;
  }
}
