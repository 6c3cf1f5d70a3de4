import { z } from 'zod';
import { id, instant } from './fields.ts';

export const MAX_SCANS_PER_CALL = 1000;

export interface Badge {
  badgeToken: string;
  /** At the entrance. */
  checkedInAt: string | null;
  /** The sessions whose access list names the badge's owner. */
  allowedSessionIds: string[];
}

const scan = z
  .object({
    id,
    // A camera reads whatever it is shown, so any text is a badge, if only an unknown one.
    badgeToken: z.string().optional(),
    attendeeId: id.optional(),
    /** Left out at the entrance. */
    sessionId: id.nullish(),
    at: instant,
  })
  .refine(
    ({ badgeToken, attendeeId }) => (badgeToken === undefined) !== (attendeeId === undefined),
    'Give either badgeToken or attendeeId.',
  );
export type Scan = z.infer<typeof scan>;

export const scanBatch = z.object({
  scans: z
    .array(z.unknown())
    .max(MAX_SCANS_PER_CALL, `Send at most ${MAX_SCANS_PER_CALL} scans at a time.`)
    .pipe(z.array(scan)),
});

export type Verdict = 'checked-in' | 'already-checked-in' | 'not-registered' | 'no-access';

export interface ScanResult {
  id: string;
  verdict: Verdict;
  /** The earliest time at this place. Null if the verdict is red, or the scan was undone. */
  checkedInAt: string | null;
  attendee: { name: string; company: string } | null;
}

export interface ScanFacts {
  isRegistered: boolean;
  isRestricted: boolean;
  isOnAccessList: boolean;
  wasCheckedIn?: boolean;
}

/** The one rule of the door, for the server and for a phone that cannot reach it. */
export function verdictOf(facts: ScanFacts): Verdict {
  if (!facts.isRegistered) return 'not-registered';
  if (facts.isRestricted && !facts.isOnAccessList) return 'no-access';
  return facts.wasCheckedIn ? 'already-checked-in' : 'checked-in';
}

/** Green and amber scans are recorded. A red one writes nothing. */
export function isAccepted(verdict: Verdict): boolean {
  return verdict === 'checked-in' || verdict === 'already-checked-in';
}
