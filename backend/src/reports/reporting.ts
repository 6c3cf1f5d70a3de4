import type { NewReport, ReportAction } from '@wellmet/contract/reports';
import { removeAttendee } from '../attendees/removing.ts';
import { removeMessage } from '../chat/removing.ts';
import type { Db } from '../db/query.ts';
import { orNotFound, Refusal } from '../http/errors.ts';
import { findMember, insertBar, listOrganizerIds, type Member } from '../memberships/queries.ts';
import type { Parts } from '../parts.ts';
import { findKnownName } from '../people/queries.ts';
import {
  countOtherReportsToday,
  deleteReport,
  findEditionInCommon,
  findEditionOfMessage,
  findReport,
  insertReport,
} from './queries.ts';

const OPEN_REPORTS_PER_DAY = 20;

/** The edition that a report goes to. Refuses one about anything the reporter has not been shown. */
async function editionFor(db: Db, reporterId: string, report: NewReport): Promise<string> {
  if (report.messageId) return orNotFound(await findEditionOfMessage(db, reporterId, report));
  orNotFound(await findKnownName(db, reporterId, report.userId));
  return orNotFound(await findEditionInCommon(db, reporterId, report));
}

/** Not even a `changed` event may reach the person reported. */
async function tellOtherOrganizers(
  parts: Parts,
  editionId: string,
  reportedId: string,
): Promise<void> {
  const organizerIds = await listOrganizerIds(parts.pool, editionId);
  const others = organizerIds.filter((id) => id !== reportedId);
  parts.live.tellUsers(others, 'reports');
}

export async function fileReport(
  parts: Parts,
  reporterId: string,
  report: NewReport,
): Promise<void> {
  const { pool } = parts;
  if (report.userId === reporterId) {
    throw new Refusal('invalid-input', 'You cannot report yourself.');
  }
  const editionId = await editionFor(pool, reporterId, report);
  if ((await countOtherReportsToday(pool, reporterId, report.id)) >= OPEN_REPORTS_PER_DAY) {
    throw new Refusal(
      'daily-limit',
      `You have ${OPEN_REPORTS_PER_DAY} open reports from the last day. Try again tomorrow.`,
    );
  }
  await insertReport(pool, reporterId, { ...report, editionId });
  await tellOtherOrganizers(parts, editionId, report.userId);
}

/** Removing the member removes the reported message too. The report goes last, so a retry is safe. */
export async function resolveReport(
  parts: Parts,
  organizer: Member,
  reportId: string,
  action: ReportAction,
): Promise<void> {
  const { pool } = parts;
  const { editionId } = organizer;
  const report = await findReport(pool, organizer, reportId);
  if (!report) throw new Refusal('not-found', 'That report has already been dealt with.');
  if (action === 'remove-message' && !report.messageId) {
    throw new Refusal('invalid-input', 'action: This report is not about a message.');
  }

  if (action === 'remove-member') {
    const member = await findMember(pool, report.reportedId, editionId);
    if (member) await removeAttendee(parts, organizer, member.membershipId);
    // Leaving before the decision must not keep the door open.
    else await insertBar(pool, report.reportedId, editionId);
  }
  if (action !== 'dismiss' && report.messageId) await removeMessage(parts, report.messageId);
  await deleteReport(pool, reportId);
  await tellOtherOrganizers(parts, editionId, report.reportedId);
}
