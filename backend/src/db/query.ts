import type { Pool, PoolClient, QueryResultRow } from 'pg';
import type PgBoss from 'pg-boss';

/** The pool, or one client inside a transaction. */
export type Db = Pool | PoolClient;

/** A statement on a hot path takes a name, under which each connection keeps it prepared. */
type Sql = string | { name: string; text: string };

export async function allRows<Row extends QueryResultRow>(
  db: Db,
  sql: Sql,
  values: unknown[] = [],
): Promise<Row[]> {
  const statement = typeof sql === 'string' ? { text: sql } : sql;
  return (await db.query<Row>({ ...statement, values })).rows;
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

export async function inTransaction<Result>(
  pool: Pool,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}

/** Lets the job queue run its SQL on the pool, or inside one of our transactions. */
export function forJobs(db: Db): PgBoss.Db {
  return { executeSql: (text, values) => db.query(text, values) };
}

/** A timestamp in the contract's form, for JSON that PostgreSQL writes itself. */
export function asInstant(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
