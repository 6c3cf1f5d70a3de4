import { randomUUID } from 'node:crypto';
import type { Agenda, Room, Session, Track } from '@wellmet/contract/agenda';
import type { TestEdition } from './editions.ts';

async function create({ organizer, path }: TestEdition, things: string, fields: object) {
  return (await organizer.post(`${path}/${things}`).send(fields).expect(201)).body;
}

export function aRoom(edition: TestEdition, traits: Partial<Room> = {}): Promise<Room> {
  return create(edition, 'rooms', { name: `Room ${randomUUID().slice(0, 8)}`, ...traits });
}

export function aTrack(edition: TestEdition, traits: Partial<Track> = {}): Promise<Track> {
  return create(edition, 'tracks', { name: 'Operations', ...traits });
}

/** From 10:00 to 11:00 UTC on the edition's first day, in a room of its own unless one is given. */
export async function aSession(
  edition: TestEdition,
  traits: Partial<Session> = {},
): Promise<Session> {
  return create(edition, 'sessions', {
    title: 'Opening keynote',
    startsAt: `${edition.startDate}T10:00:00Z`,
    endsAt: `${edition.startDate}T11:00:00Z`,
    roomId: traits.roomId ?? (await aRoom(edition)).id,
    ...traits,
  });
}

export async function agendaOf({ organizer, path }: TestEdition): Promise<Agenda> {
  return (await organizer.get(`${path}/agenda`).expect(200)).body;
}
