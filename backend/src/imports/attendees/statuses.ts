import { foldHeading } from '../files/header.ts';
import type { Cells } from '../files/table.ts';
import { Skip } from '../reading.ts';
import { quoted, quotedList } from '../wording.ts';

// These read a status without its case, spaces and punctuation.
const NOT_COMING =
  /cancel|declin|reject|wait(ing)?list|(?<!partially)refunded|void|expired|deleted|transferred|not(attending|going|coming)|storniert|^(no|false)$/;
const COMING =
  /^(accepted|active|approved|attending|checkedin|completed?|confirmed|going|paid|registered|valid|yes|true|)$/;
const UNMARKED = /^(no|n|false|0|null|none|na|active|valid|)$/;

export function skipIfNotComing({ status = '', cancelled = '' }: Cells): void {
  if (NOT_COMING.test(foldHeading(status))) throw new Skip(`The status is ${quoted(status)}.`);
  if (!UNMARKED.test(foldHeading(cancelled))) {
    throw new Skip(`It is marked as cancelled: ${quoted(cancelled)}.`);
  }
}

/** A status such as "pending" says neither yes nor no. Its rows are imported, but not silently. */
export function warnOfUnclear(statuses: string[]): string[] {
  const unclear = [...new Set(statuses)].filter(
    (status) => !NOT_COMING.test(foldHeading(status)) && !COMING.test(foldHeading(status)),
  );
  return unclear.length > 0 ? [`People with the status ${quotedList(unclear)} are included.`] : [];
}
