import { randomUUID } from 'node:crypto';
import type { Announcement, NewAnnouncement } from '@wellmet/contract/announcements';
import type { PushToken } from '@wellmet/contract/push';
import type { Delivery, RelayCounts, RelayFaults } from '@wellmet/dev/push-relay';
import supertest from 'supertest';
import type { TestUser } from './accounts.ts';
import type { TestEdition } from './editions.ts';

export const ROOM_CHANGE = { title: 'Keynote moved', body: 'It is now in the Auditorium.' };

const relay = () => supertest(process.env.TEST_SURROUNDINGS_URL as string);

export function announce(edition: TestEdition, traits: Partial<NewAnnouncement> = {}) {
  return edition.organizer
    .post(`${edition.path}/announcements`)
    .send({ ...ROOM_CHANGE, ...traits });
}

export async function anAnnouncement(
  edition: TestEdition,
  traits: Partial<NewAnnouncement> = {},
): Promise<Announcement> {
  return (await announce(edition, traits).expect(201)).body;
}

export async function feedOf(edition: TestEdition): Promise<Announcement[]> {
  return (await edition.organizer.get(`${edition.path}/announcements`).expect(200)).body.items;
}

export async function reachOf(edition: TestEdition) {
  return (await edition.organizer.get(`${edition.path}/reach`).expect(200)).body;
}

/** Registers a phone for this sign-in, and gives its token. */
export async function aPushToken(
  user: TestUser,
  { token = randomUUID(), platform = 'ios' }: Partial<PushToken> = {},
) {
  await user.put('/me/push-token').send({ token, platform }).expect(204);
  return token;
}

export async function pushesTo(token: string): Promise<Delivery[]> {
  return (await relay().get('/push').query({ token })).body;
}

export async function relayCounts(): Promise<RelayCounts> {
  return (await relay().get('/push/counts')).body;
}

export async function setRelayFaults(faults: RelayFaults) {
  await relay().put('/push/faults').send(faults).expect(204);
}
