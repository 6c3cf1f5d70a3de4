// A roster is the contract's RosterUpdate, as JSON text that PostgreSQL writes. Parsing 50,000 rows
// here and writing them out again would hold up every scan meanwhile.
import { ENTRANCE } from '@wellmet/contract/check-in-roster';
import { asInstant, firstRow, onlyRow, type Db } from '../db/query.ts';
import { currentVersion, fromEtag, toEtag, type RosterVersion } from './roster-version.ts';

interface Roster {
  etag: string;
  json: string;
}

const ENTRIES = `SELECT id, name, company, search_text AS "searchText", badge_hash AS "badgeHash",
    allowed_session_ids AS "allowedSessionIds",
    (
      SELECT coalesce(json_object_agg(
        coalesce(session_id::text, '${ENTRANCE}'),
        ${asInstant('at')}
      ), '{}')
      FROM check_ins WHERE membership_id = attendees.id
    ) AS "checkIns"
  FROM attendees`;

// Rows that were restored from another server's dump can name transactions still to come.
const CHANGED_SINCE = `edition_id = $1 AND (
  changed_in >= $3 AND changed_in < pg_snapshot_xmax(pg_current_snapshot()) OR changed_in = ANY ($4)
)`;

function selectWhole(db: Db, editionId: string, etag: string): Promise<Roster> {
  return onlyRow<Roster>(
    db,
    `SELECT $2::text AS etag, json_build_object(
       'version', $2, 'isWhole', true, 'voidedBadgeHashes', '[]'::json,
       'people', ARRAY(SELECT entry FROM (${ENTRIES} WHERE edition_id = $1) entry)
     )::text AS json`,
    [editionId, etag],
  );
}

function selectChanges(
  db: Db,
  editionId: string,
  etag: string,
  since: RosterVersion,
): Promise<Roster | undefined> {
  return firstRow<Roster>(
    db,
    `WITH changes AS MATERIALIZED (
       SELECT ARRAY(
           SELECT id FROM memberships WHERE ${CHANGED_SINCE}
           UNION SELECT membership_id FROM check_ins WHERE ${CHANGED_SINCE}
         ) AS ids,
         ARRAY(SELECT badge_hash FROM voided_badges WHERE ${CHANGED_SINCE}) AS voided
     )
     SELECT $2::text AS etag, json_build_object(
       'version', $2, 'isWhole', false, 'voidedBadgeHashes', voided,
       'people', ARRAY(SELECT entry FROM (${ENTRIES} JOIN unnest(ids) id USING (id)) entry)
     )::text AS json
     FROM changes WHERE cardinality(ids) + cardinality(voided) > 0`,
    [editionId, etag, since.nextTransaction, since.runningTransactions],
  );
}

const wholeReads = new Map<string, Promise<Roster>>();

/** Doors that open together share one read, and so leave the pool's other connections to scans. */
function shareWhole(db: Db, editionId: string, etag: string): Promise<Roster> {
  const read =
    wholeReads.get(editionId) ??
    selectWhole(db, editionId, etag).finally(() => wholeReads.delete(editionId));
  wholeReads.set(editionId, read);
  return read;
}

/** What a door that holds this version is missing: everything, some changes, or nothing. */
export async function readRoster(
  db: Db,
  editionId: string,
  heldEtag?: string,
): Promise<Roster | undefined> {
  const held = fromEtag(heldEtag);
  // Taken before the rows are read, so a change in between is sent twice and not never.
  const current = await currentVersion(db);
  return held?.databaseStartedAt === current.databaseStartedAt
    ? selectChanges(db, editionId, toEtag(current), held)
    : shareWhole(db, editionId, toEtag(current));
}
