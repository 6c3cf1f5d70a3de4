import { randomUUID } from 'node:crypto';
import { insertRoom } from '@wellmet/backend/agenda/room-queries';
import { insertSavedSession } from '@wellmet/backend/agenda/schedule-queries';
import { insertSession } from '@wellmet/backend/agenda/session-queries';
import { insertTrack } from '@wellmet/backend/agenda/track-queries';
import type { Db } from '@wellmet/backend/db/query';
import {
  nextTrackColor,
  sessionFields,
  type Room,
  type Session,
  type Track,
} from '@wellmet/contract/agenda';
import type { Edition } from '@wellmet/contract/editions';
import { addDaysToDate, instantAt } from '@wellmet/contract/time';
import type { Demo } from './editions.ts';
import { CAPACITIES, DAYS, RESTRICTED_TITLES, ROOMS, TRACKS } from './programme-timetable.ts';
import { seedMapAndSponsors } from './programme-venue.ts';

const SAVED_BY_RITA = /^(Pricing a lane|Cold chain|Welcome reception|Clinic)/;

function sessionsOf(edition: Edition, rooms: Room[], tracks: Track[]): Session[] {
  return DAYS.flatMap((slots, dayIndex) =>
    slots.map(([times, title, room, track, speakers, description]) => {
      const [start = '', end = ''] = times.split('–');
      const date = addDaysToDate(edition.startDate, dayIndex);
      const endDate = end < start ? addDaysToDate(date, 1) : date;
      const fields = sessionFields.parse({
        title,
        description,
        speakers,
        startsAt: instantAt({ date, time: start }, edition.timezone),
        endsAt: instantAt({ date: endDate, time: end }, edition.timezone),
        roomId: rooms.find(({ name }) => name === room)?.id,
        trackId: tracks.find(({ name }) => name === track)?.id,
        restricted: RESTRICTED_TITLES.includes(title),
        capacity: CAPACITIES[room],
      });
      return { id: randomUUID(), ...fields };
    }),
  );
}

export async function seedProgramme(db: Db, { current, cast }: Demo): Promise<void> {
  const rooms = Object.entries(ROOMS).map(([name, [mapX, mapY]]) => ({
    id: randomUUID(),
    name,
    mapX,
    mapY,
  }));
  const tracks = TRACKS.map((name, index) => ({
    id: randomUUID(),
    name,
    color: nextTrackColor(index),
  }));
  for (const room of rooms) await insertRoom(db, current.id, room);
  for (const track of tracks) await insertTrack(db, current.id, track);

  const rita = { userId: cast.rita.id, editionId: current.id };
  for (const session of sessionsOf(current, rooms, tracks)) {
    await insertSession(db, current.id, session);
    if (SAVED_BY_RITA.test(session.title)) await insertSavedSession(db, rita, session.id);
  }
  await seedMapAndSponsors(db, current.id);
}
