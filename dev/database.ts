import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { StartupError } from '@wellmet/backend/settings';
import pg from 'pg';

const ENV_FILE = new URL('../.env', import.meta.url);
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/wellmet_dev';

function nameOf(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The address of another database on the development server. */
export function urlOfDatabase(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function administer(sql: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: urlOfDatabase('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(() => {
    throw new StartupError(
      'PostgreSQL does not answer: start it, or set DATABASE_URL to your server, as in .env.example.',
    );
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = nameOf(databaseUrl);
  const { rowCount } = await administer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount) return;
  await administer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Gives the address of a new, empty database that the caller drops when done. */
export async function createScratchDatabase(): Promise<string> {
  const databaseUrl = urlOfDatabase(`wellmet_scratch_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await administer(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(nameOf(databaseUrl))} WITH (FORCE)`,
  );
}

/** Drops a database's connections and refuses new ones, until the function given back is called. */
export async function cutOffDatabase(databaseUrl: string): Promise<() => Promise<unknown>> {
  const name = nameOf(databaseUrl);
  const allow = (isAllowed: boolean): Promise<unknown> =>
    administer(`ALTER DATABASE ${pg.escapeIdentifier(name)} ALLOW_CONNECTIONS ${isAllowed}`);

  await allow(false);
  await administer(
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
    [name],
  );
  return () => allow(true);
}
