import { randomUUID } from 'node:crypto';
import type { Attendee } from '@wellmet/contract/attendees';
import type { Badge, Scan, ScanResult } from '@wellmet/contract/check-in';
import type { Role } from '@wellmet/contract/editions';
import type { Invitee } from '@wellmet/contract/invitations';
import type { Metrics } from '@wellmet/contract/metrics';
import { anAddress, type TestUser, type UserTraits } from './accounts.ts';
import { anAttendee, anEdition, type TestEdition } from './editions.ts';

/** A time of day on a winter's day in the past, when Lisbon's clocks show UTC. */
export const at = (time: string) => `2024-01-09T${time}:00.000Z`;

export async function badgeOf(user: TestUser, edition: TestEdition): Promise<Badge> {
  return (await user.get(`${edition.path}/badge`).expect(200)).body;
}

export async function attendeesOf(
  { organizer, path }: TestEdition,
  query = {},
): Promise<Attendee[]> {
  return (await organizer.get(`${path}/attendees`).query(query).expect(200)).body.items;
}

export async function attendeeIdOf({ email }: { email: string }, edition: TestEdition) {
  const [attendee] = await attendeesOf(edition, { q: email });
  return attendee?.id as string;
}

/** An attendee, with the token on their badge and their id on the organizer's list. */
export async function aBadgeHolder(edition: TestEdition, traits: UserTraits = {}) {
  const user = await anAttendee(edition, traits);
  const { badgeToken } = await badgeOf(user, edition);
  return { ...user, badgeToken, attendeeId: await attendeeIdOf(user, edition) };
}

/** An edition that Rita has joined. */
export async function aDoor() {
  const edition = await anEdition();
  const rita = await aBadgeHolder(edition, { name: 'Rita Duarte', company: 'Tejo Transport' });
  return { edition, rita };
}

export async function invite(
  { organizer, path }: TestEdition,
  invitee: Partial<Invitee> = {},
): Promise<Attendee> {
  const request = organizer.post(`${path}/attendees`).send({ email: anAddress(), ...invitee });
  return (await request.expect(201)).body;
}

export function aScan({ badgeToken }: { badgeToken?: string }, traits: Partial<Scan> = {}): Scan {
  return { id: randomUUID(), badgeToken, at: at('09:12'), ...traits };
}

export async function sendScans(
  { organizer, path }: TestEdition,
  ...scans: Scan[]
): Promise<ScanResult[]> {
  return (await organizer.post(`${path}/scans`).send({ scans }).expect(200)).body.items;
}

export async function verdictsOf(edition: TestEdition, ...scans: Scan[]) {
  return (await sendScans(edition, ...scans)).map(({ verdict }) => verdict);
}

export function undo({ organizer, path }: TestEdition, scan: Scan) {
  return organizer.delete(`${path}/scans/${scan.id}`).expect(204);
}

export function allow({ organizer, path }: TestEdition, sessionId: string, attendeeId: string) {
  return organizer.put(`${path}/sessions/${sessionId}/access/${attendeeId}`);
}

export function revoke({ organizer, path }: TestEdition, sessionId: string, attendeeId: string) {
  return organizer.delete(`${path}/sessions/${sessionId}/access/${attendeeId}`);
}

export function setRole({ organizer, path }: TestEdition, attendeeId: string, role: Role) {
  return organizer.patch(`${path}/attendees/${attendeeId}`).send({ role });
}

export function remove({ organizer, path }: TestEdition, attendeeId: string) {
  return organizer.delete(`${path}/attendees/${attendeeId}`);
}

export async function metricsOf({ organizer, path }: TestEdition): Promise<Metrics> {
  return (await organizer.get(`${path}/metrics`).expect(200)).body;
}
