import { isAccepted, verdictOf, type Scan, type ScanResult } from '@wellmet/contract/check-in';
import { violatesKey } from '../db/failures.ts';
import type { Db } from '../db/query.ts';
import type { Member } from '../memberships/queries.ts';
import { identifyScans, recordScans, type CheckIn, type IdentifiedScan } from './queries.ts';

interface Outcome {
  results: ScanResult[];
  /** Those whose badge may now show another time. */
  enteredUserIds: string[];
}

function keyOf({ membershipId, sessionId }: CheckIn | IdentifiedScan): string {
  return `${membershipId} ${sessionId}`;
}

function resultOf(scan: IdentifiedScan, checkIn?: CheckIn): ScanResult {
  const wasCheckedIn = checkIn !== undefined && checkIn.firstScanId !== scan.id;
  return {
    id: scan.id,
    verdict: verdictOf({ ...scan, wasCheckedIn }),
    checkedInAt: checkIn?.at ?? null,
    attendee: scan.attendee,
  };
}

/** The shared rule picks out the red scans, and then the write decides green or amber. */
async function judgeOnce(db: Db, scanner: Member, scans: Scan[]): Promise<Outcome> {
  const identified = await identifyScans(db, scanner.editionId, scans);
  const accepted = identified.filter((scan) => isAccepted(verdictOf(scan)));
  const checkIns = await recordScans(db, scanner, accepted);

  const checkInsByKey = new Map(checkIns.map((checkIn) => [keyOf(checkIn), checkIn]));
  return {
    results: identified.map((scan) => resultOf(scan, checkInsByKey.get(keyOf(scan)))),
    enteredUserIds: accepted.flatMap(({ userId, sessionId }) =>
      userId && !sessionId ? userId : [],
    ),
  };
}

export async function judgeScans(db: Db, scanner: Member, scans: Scan[]): Promise<Outcome> {
  try {
    return await judgeOnce(db, scanner, scans);
  } catch (error) {
    if (!violatesKey(error)) throw error;
    // A person or a session was removed between the read and the write. The rest must still count.
    return judgeOnce(db, scanner, scans);
  }
}
