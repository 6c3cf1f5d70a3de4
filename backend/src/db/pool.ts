import pg from 'pg';

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows come back in the contract's forms. A date stays text, so that no zone can move it.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(INT8, Number);

const SESSION_SETTINGS = [
  // Compiling a plan or starting workers takes longer than any of our queries runs.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // The default assumes a spinning disk, and so reads whole tables where an index is quicker.
  'random_page_cost=1.1',
  // Sorts the largest edition in memory.
  'work_mem=16MB',
];

export function createPool(databaseUrl: string, onLost: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    types,
  });
  // A dropped connection is an event on the pool while idle and on the client while in use.
  // Either would end the process if nothing listened.
  pool.on('error', onLost);
  pool.on('connect', (client) => client.on('error', onLost));
  return pool;
}
