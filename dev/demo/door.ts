import { randomUUID } from 'node:crypto';
import { listSessions } from '@wellmet/backend/agenda/session-queries';
import { grantAccess } from '@wellmet/backend/attendees/access-queries';
import { getAttendeeId } from '@wellmet/backend/attendees/queries';
import { judgeScans } from '@wellmet/backend/check-in/scanning';
import type { Db } from '@wellmet/backend/db/query';
import { createEdition } from '@wellmet/backend/editions/arrival';
import { orNotFound } from '@wellmet/backend/http/errors';
import { insertInvitations } from '@wellmet/backend/invitations/queries';
import { findMember } from '@wellmet/backend/memberships/queries';
import type { Scan } from '@wellmet/contract/check-in';
import type { Edition } from '@wellmet/contract/editions';
import { addDaysToDate, instantAt } from '@wellmet/contract/time';
import { inventPerson } from './crowd.ts';
import type { Demo, DemoUser } from './editions.ts';

const HOUR_MS = 60 * 60 * 1000;

// Drawn from at random, this makes a rush in the third hour.
const HOURS_AFTER_OPENING = [0, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 2, 2, 2, 3, 3, 3, 4, 5];
const HOURS_OPEN = 6;

interface Arrivals {
  edition: Edition;
  sessionId?: string;
  people: DemoUser[];
  timeOf: () => number;
}

async function checkIn(db: Db, { cast }: Demo, arrivals: Arrivals): Promise<void> {
  const { edition, sessionId, people, timeOf } = arrivals;
  const scans: Scan[] = [];
  for (const { email } of people) {
    const attendeeId = await getAttendeeId(db, edition.id, email);
    scans.push({ id: randomUUID(), attendeeId, sessionId, at: new Date(timeOf()).toISOString() });
  }
  await judgeScans(db, orNotFound(await findMember(db, cast.omar.id, edition.id)), scans);
}

/** Doors open at 07:00, or earlier if the demo starts before the morning is over. */
function morningOf({ random }: Demo, edition: Edition, day: number): () => number {
  const date = addDaysToDate(edition.startDate, day);
  const atSeven = Date.parse(instantAt({ date, time: '07:00' }, edition.timezone));
  const opening = Math.min(atSeven, Date.now() - HOURS_OPEN * HOUR_MS);
  return () => opening + (random.oneOf(HOURS_AFTER_OPENING) + random.fraction()) * HOUR_MS;
}

/** Rita has not arrived yet, so that there is a badge to try the scanner on. */
async function seedEntrance(db: Db, demo: Demo): Promise<void> {
  const { cast, crowd, current, lastYear } = demo;
  const days: [Edition, number, DemoUser[]][] = [
    [current, 0, [cast.omar, cast.kwame, cast.elise, cast.soren, ...crowd.slice(0, 98)]],
    [lastYear, 0, [...Object.values(cast), ...crowd.slice(0, 40)]],
    [lastYear, 1, crowd.slice(40, 56)],
  ];
  for (const [edition, day, people] of days) {
    await checkIn(db, demo, { edition, people, timeOf: morningOf(demo, edition, day) });
  }
}

/** Rita is on the list of today's restricted session, and on no other. */
async function seedSessions(db: Db, demo: Demo): Promise<void> {
  const { random, cast, crowd, current: edition } = demo;
  for (const { id: sessionId, restricted, startsAt, capacity } of await listSessions(
    db,
    edition.id,
  )) {
    const seats = Math.min(capacity ?? 90, 90);
    const people = crowd.slice(0, Math.round(seats * (0.4 + random.fraction() / 2)));
    const guests = startsAt.startsWith(edition.startDate) ? [cast.rita, cast.marta] : [cast.elise];

    for (const { email } of restricted ? [...people, ...guests] : []) {
      const attendeeId = await getAttendeeId(db, edition.id, email);
      await grantAccess(db, { editionId: edition.id, sessionId, attendeeId });
    }
    if (Date.parse(startsAt) < Date.now()) {
      await checkIn(db, demo, { edition, sessionId, people, timeOf: () => Date.parse(startsAt) });
    }
  }
}

async function seedInvitations(db: Db, { random, cast, crowd, current }: Demo): Promise<void> {
  const latecomers = [1, 2, 3, 4, 5, 6].map((number) =>
    inventPerson(random, crowd.length + number, []),
  );
  const press = { email: 'press@cargo-weekly.example', name: '', company: '' };
  await insertInvitations(db, current.id, [...latecomers, press]);

  const summit = await createEdition(db, cast.ines.id, {
    name: 'Green Ports Summit',
    startDate: addDaysToDate(current.startDate, 75),
    endDate: addDaysToDate(current.startDate, 76),
    timezone: 'Europe/Madrid',
    city: 'Vigo',
    topics: current.topics,
  });
  await insertInvitations(db, summit.id, [cast.rita]);
}

export async function seedDoor(db: Db, demo: Demo): Promise<void> {
  await seedEntrance(db, demo);
  await seedSessions(db, demo);
  await seedInvitations(db, demo);
}
