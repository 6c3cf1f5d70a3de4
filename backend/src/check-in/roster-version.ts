import { onlyRow, type Db } from '../db/query.ts';

/**
 * Names the transactions that a roster does not hold yet. A time or a sequence would miss one that
 * commits late, and a counter on the edition would make all its doors take turns.
 */
export interface RosterVersion {
  /** Transaction ids mean nothing after a restore, so a version ends when PostgreSQL restarts. */
  databaseStartedAt: string;
  nextTransaction: string;
  runningTransactions: string[];
}

const ETAG = /^(?:W\/)?"(\d{1,18}(?:\.\d{1,18})+)"$/;

export function currentVersion(db: Db): Promise<RosterVersion> {
  return onlyRow<RosterVersion>(
    db,
    `SELECT extract(epoch FROM pg_postmaster_start_time())::bigint::text AS "databaseStartedAt",
       pg_snapshot_xmax(snapshot)::text AS "nextTransaction",
       ARRAY(SELECT pg_snapshot_xip(snapshot)::text) AS "runningTransactions"
     FROM pg_current_snapshot() snapshot`,
  );
}

export function toEtag(version: RosterVersion): string {
  const { databaseStartedAt, nextTransaction, runningTransactions } = version;
  return `"${[databaseStartedAt, nextTransaction, ...runningTransactions].join('.')}"`;
}

export function fromEtag(etag = ''): RosterVersion | undefined {
  const [databaseStartedAt, nextTransaction, ...runningTransactions] =
    ETAG.exec(etag)?.[1]?.split('.') ?? [];
  if (!databaseStartedAt || !nextTransaction) return undefined;
  return { databaseStartedAt, nextTransaction, runningTransactions };
}
