import type { Pool, PoolClient, QueryConfig, QueryResultRow } from 'pg';
import type PgBoss from 'pg-boss';

/** The pool, or one client inside a transaction. */
export type Db = Pool | PoolClient;

type Sql = string | QueryConfig;

const statementNames = new Map<string, string>();

/**
 * Has each connection plan a statement once. It is for hot statements whose best plan does not
 * depend on their values, and so not for searches.
 */
export function prepared(text: string): QueryConfig {
  if (!statementNames.has(text)) statementNames.set(text, `statement-${statementNames.size}`);
  return { name: statementNames.get(text), text };
}

export async function allRows<Row extends QueryResultRow>(
  db: Db,
  sql: Sql,
  values: unknown[] = [],
): Promise<Row[]> {
  return (await db.query<Row>(sql, values)).rows;
}

export async function firstRow<Row extends QueryResultRow>(
  db: Db,
  sql: Sql,
  values: unknown[] = [],
): Promise<Row | undefined> {
  return (await allRows<Row>(db, sql, values))[0];
}

/** For a statement that always gives a row, such as a count or a plain insert. */
export async function onlyRow<Row extends QueryResultRow>(
  db: Db,
  sql: Sql,
  values: unknown[] = [],
): Promise<Row> {
  const row = await firstRow<Row>(db, sql, values);
  if (!row) throw new Error('The statement gave no row.');
  return row;
}

export async function onOneConnection<Result>(
  pool: Pool,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    return await work(client);
  } finally {
    client.release();
  }
}

export function inTransaction<Result>(
  pool: Pool,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  return onOneConnection(pool, async (db) => {
    await db.query('BEGIN');
    try {
      const result = await work(db);
      await db.query('COMMIT');
      return result;
    } catch (error) {
      await db.query('ROLLBACK');
      throw error;
    }
  });
}

/** Lets the job queue run its SQL on the pool, or inside one of our transactions. */
export function forJobs(db: Db): PgBoss.Db {
  return { executeSql: (text, values) => db.query(text, values) };
}

/** A timestamp in the contract's form, for JSON that PostgreSQL writes itself. */
export function asInstant(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
