import type { FieldChange, ImportedRow, ImportReport, SkippedRow } from '@wellmet/contract/imports';
import type { Invitee } from '@wellmet/contract/invitations';
import { inTransaction, type Db } from '../../db/query.ts';
import { lockEdition } from '../../editions/queries.ts';
import { inviteMany, tellInvited } from '../../invitations/inviting.ts';
import type { Member } from '../../memberships/queries.ts';
import { tellOrganizers } from '../../memberships/tell-organizers.ts';
import type { Parts } from '../../parts.ts';
import type { Numbered, Reading } from '../reading.ts';
import { reportOf } from '../report.ts';
import { countOf } from '../wording.ts';
import { listKnownAddresses, updateInvitations } from './queries.ts';

const BARRED = 'An organizer removed this person. To let them back in, add them by hand.';

interface Plan {
  toInvite: Invitee[];
  toUpdate: Invitee[];
  report: ImportReport;
}

function listed(person: Numbered<Invitee>, changes: FieldChange[] = []): ImportedRow {
  const { row, email, name, company } = person;
  return { row, title: name || email, details: name ? [email, company] : [company], changes };
}

/** An empty cell erases nothing. */
function changesTo(invitation: Invitee, person: Invitee): FieldChange[] {
  return (['name', 'company'] as const)
    .filter((field) => person[field] && person[field] !== invitation[field])
    .map((field) => ({ field, before: invitation[field] }));
}

function warnOfDailyCap(invitations: number, cap: number): string[] {
  if (invitations <= cap) return [];
  return [
    `You can send ${countOf(cap, 'invitation')} a day. Everyone is added at once, and the other e-mails follow on the next days.`,
  ];
}

async function plan(
  db: Db,
  editionId: string,
  reading: Reading<Invitee>,
  dailyCap: number,
): Promise<Plan> {
  const addresses = await listKnownAddresses(db, editionId);
  const byEmail = new Map(addresses.map((address) => [address.email, address]));
  const toInvite: Numbered<Invitee>[] = [];
  const toUpdate: Invitee[] = [];
  const known: ImportedRow[] = [];
  const skipped: SkippedRow[] = [...reading.skipped];

  for (const person of reading.rows) {
    const { row, email, name, company } = person;
    const found = byEmail.get(email);
    if (!found) {
      toInvite.push(person);
    } else if (found.standing === 'barred') {
      skipped.push({ row, title: name || email, reason: BARRED });
    } else {
      const changes = found.standing === 'invited' ? changesTo(found, person) : [];
      known.push(listed(person, changes));
      if (changes.length > 0) {
        toUpdate.push({ email, name: name || found.name, company: company || found.company });
      }
    }
  }

  const added = toInvite.map((person) => listed(person));
  const warnings = [...reading.warnings, ...warnOfDailyCap(toInvite.length, dailyCap)];
  return { toInvite, toUpdate, report: reportOf({ ...reading, added, known, skipped, warnings }) };
}

export async function previewAttendees(
  { pool, settings }: Parts,
  { editionId }: Member,
  reading: Reading<Invitee>,
): Promise<ImportReport> {
  return (await plan(pool, editionId, reading, settings.INVITATIONS_PER_DAY)).report;
}

export async function importAttendees(
  parts: Parts,
  organizer: Member,
  reading: Reading<Invitee>,
): Promise<ImportReport> {
  const { pool, settings, jobs } = parts;
  const { editionId } = organizer;
  const { report, membershipIds } = await inTransaction(pool, async (db) => {
    await lockEdition(db, editionId);
    const planned = await plan(db, editionId, reading, settings.INVITATIONS_PER_DAY);
    await updateInvitations(db, editionId, planned.toUpdate);
    return { ...planned, membershipIds: await inviteMany(db, jobs, organizer, planned.toInvite) };
  });
  await tellOrganizers(parts, editionId, 'attendees', 'roster', 'metrics');
  await tellInvited(parts, membershipIds);
  return report;
}
