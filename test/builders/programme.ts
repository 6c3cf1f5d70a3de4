import { randomUUID } from 'node:crypto';
import type { Agenda, Room, Session, Track } from '@wellmet/contract/agenda';
import type { Sponsor } from '@wellmet/contract/sponsors';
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

export function aSponsor(edition: TestEdition, traits: Partial<Sponsor> = {}): Promise<Sponsor> {
  return create(edition, 'sponsors', { name: 'Palletwise', tier: 'gold', ...traits });
}

/** A PNG, four pixels wide and two high. */
export const AN_IMAGE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAQAAAACCAIAAADwyuo0AAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAD0lEQVQI12NgaGhAIGQOAGQaCAH7ogpKAAAAAElFTkSuQmCC',
  'base64',
);

/** Uploads to a path within the edition, such as `map`. */
export function upload({ organizer, path }: TestEdition, target: string, bytes = AN_IMAGE) {
  return organizer.put(`${path}/${target}`).type('application/octet-stream').send(bytes);
}

/** Gives the map's URL. */
export async function aMap(edition: TestEdition): Promise<string> {
  return (await upload(edition, 'map').expect(200)).body.mapImageUrl;
}
