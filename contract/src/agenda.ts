import { z } from 'zod';
import { id, instant, requiredText, text } from './fields.ts';

export const MAX_SESSIONS = 15_000;
export const MAX_ROOMS = 500;
export const MAX_TRACKS = 300;
const MAX_SESSION_TITLE_LENGTH = 500;
export const MAX_SESSION_DESCRIPTION_LENGTH = 10_000;
const MAX_SPEAKERS = 50;
const MAX_SPEAKER_LENGTH = 300;
export const MAX_ROOM_NAME_LENGTH = 120;
export const MAX_TRACK_NAME_LENGTH = 120;
const MAX_CAPACITY = 1_000_000;

/** The colours that the editor offers. Each has a contrast of at least 3:1 on a white card. */
export const TRACK_COLORS = {
  teal: '#1F8A8A',
  coral: '#D9625A',
  blue: '#3B6FC4',
  ochre: '#B57F10',
  violet: '#7C5CC4',
  green: '#3F8F45',
  pink: '#C24D91',
  slate: '#64748B',
};

/** The colour for an edition's next track, given how many it has. */
export function nextTrackColor(trackCount: number): string {
  const colors = Object.values(TRACK_COLORS);
  return colors[trackCount % colors.length] ?? TRACK_COLORS.teal;
}

export const trackFields = z.object({
  name: requiredText(MAX_TRACK_NAME_LENGTH),
  color: z
    .string()
    .toUpperCase()
    .regex(/^#[0-9A-F]{6}$/, 'Use a colour written as #RRGGBB.'),
});
export type Track = z.infer<typeof trackFields> & { id: string };

export const newTrack = trackFields.partial({ color: true }).extend({ id: id.optional() });

const FRACTION = 'Use a number from 0 to 1.';
const mapFraction = z.number(FRACTION).min(0, FRACTION).max(1, FRACTION).nullable().default(null);

/** The pin is a fraction of the map's width and height, counted from its top left corner. */
export const roomFields = z
  .object({ name: requiredText(MAX_ROOM_NAME_LENGTH), mapX: mapFraction, mapY: mapFraction })
  .refine(({ mapX, mapY }) => (mapX === null) === (mapY === null), {
    path: ['mapY'],
    error: 'Give both mapX and mapY, or neither.',
  });
export type Room = z.infer<typeof roomFields> & { id: string };

export const newRoom = roomFields.safeExtend({ id: id.optional() });

const CAPACITY = `Use a whole number from 1 to ${MAX_CAPACITY}.`;

export const sessionFields = z
  .object({
    title: requiredText(MAX_SESSION_TITLE_LENGTH),
    description: text(MAX_SESSION_DESCRIPTION_LENGTH).default(''),
    startsAt: instant,
    endsAt: instant,
    roomId: id,
    trackId: id.nullable().default(null),
    speakers: z
      .array(requiredText(MAX_SPEAKER_LENGTH))
      .max(MAX_SPEAKERS, `Name at most ${MAX_SPEAKERS} speakers.`)
      .default([]),
    restricted: z.boolean().default(false),
    capacity: z.int(CAPACITY).min(1, CAPACITY).max(MAX_CAPACITY, CAPACITY).nullable().default(null),
  })
  .refine(({ startsAt, endsAt }) => endsAt > startsAt, {
    path: ['endsAt'],
    error: 'The end must be after the start.',
  });
export type SessionFields = z.infer<typeof sessionFields>;
export type Session = SessionFields & { id: string };

export const newSession = sessionFields.safeExtend({ id: id.optional() });

export interface VenueMap {
  url: string;
  width: number;
  height: number;
}

export interface Agenda {
  sessions: Session[];
  rooms: Room[];
  tracks: Track[];
  map: VenueMap | null;
  /** Correcting the zone moves the instants, so a phone has to get both at once. */
  timezone: string;
}

/** Instants as `instant` writes them, which sort as text. */
type Span = Pick<Session, 'startsAt' | 'endsAt'>;

/** Back-to-back is not an overlap. */
export function overlaps(first: Span, second: Span): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}
