import { allRows, type Db } from '../db/query.ts';
import { markChanged } from '../memberships/queries.ts';

interface UndoneScan {
  membershipId: string;
  sessionId: string | null;
  userId: string | null;
}

const SAME_PERSON_AND_PLACE = 'membership_id = $1 AND session_id IS NOT DISTINCT FROM $2';

// The delete waits for any scan of this person that is under way, so the insert sees that one too.
async function rebuildCheckIn(db: Db, { membershipId, sessionId }: UndoneScan): Promise<void> {
  await db.query(`DELETE FROM check_ins WHERE ${SAME_PERSON_AND_PLACE}`, [membershipId, sessionId]);
  await db.query(
    `INSERT INTO check_ins (edition_id, membership_id, session_id, at, first_scan_id)
     SELECT edition_id, membership_id, session_id, at, id FROM scans
     WHERE ${SAME_PERSON_AND_PLACE} AND NOT undone
     ORDER BY at LIMIT 1`,
    [membershipId, sessionId],
  );
}

/** Voids a scan and leaves the earliest that remains. Gives the ids of the users concerned. */
export async function undoScan(db: Db, editionId: string, scanId: string): Promise<string[]> {
  const undone = await allRows<UndoneScan>(
    db,
    `UPDATE scans SET undone = true WHERE edition_id = $1 AND id = $2 AND NOT undone
     RETURNING membership_id AS "membershipId", session_id AS "sessionId",
       (SELECT user_id FROM memberships WHERE id = membership_id) AS "userId"`,
    [editionId, scanId],
  );
  for (const scan of undone) {
    // This also makes two undos about one person take turns.
    await markChanged(db, scan.membershipId);
    await rebuildCheckIn(db, scan);
  }
  return undone.flatMap(({ userId }) => userId ?? []);
}
