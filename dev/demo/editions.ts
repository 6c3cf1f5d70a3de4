import { findOrCreateUser, updateProfile } from '@wellmet/backend/accounts/queries';
import type { Db } from '@wellmet/backend/db/query';
import { createEdition, joinEdition } from '@wellmet/backend/editions/arrival';
import { replaceInterests } from '@wellmet/backend/interests/queries';
import type { Edition } from '@wellmet/contract/editions';
import { addDaysToDate, eventDayAt } from '@wellmet/contract/time';
import { createRandom, type Random } from '../random.ts';
import { DEMO_INVITE_CODE } from '../test-logins.ts';
import { CAST, interestsOf, type DemoPerson } from './cast.ts';
import { inventPerson } from './crowd.ts';

const CROWD_SIZE = 140;

const TOPICS = [
  'Automation',
  'Logistics',
  'Sustainability',
  'Pricing',
  'Last mile',
  'Warehousing',
  'Cold chain',
  'Customs',
  'Rail freight',
  'Ports',
  'Insurance',
  'Hiring',
];

export interface DemoUser extends DemoPerson {
  id: string;
}

/** What each feature's demo data builds on. Everyone has joined the current edition. */
export interface Demo {
  random: Random;
  cast: Record<keyof typeof CAST, DemoUser>;
  crowd: DemoUser[];
  /** Three days long, and today is its first. */
  current: Edition;
  lastYear: Edition;
  coldChain: Edition;
}

async function addUser(db: Db, person: DemoPerson): Promise<DemoUser> {
  const { id } = await findOrCreateUser(db, person.email);
  await updateProfile(db, id, person);
  return { ...person, id };
}

async function addCast(db: Db): Promise<Demo['cast']> {
  const cast: Record<string, DemoUser> = {};
  for (const [key, person] of Object.entries(CAST)) cast[key] = await addUser(db, person);
  return cast as Demo['cast'];
}

async function addCrowd(db: Db, random: Random): Promise<DemoUser[]> {
  const crowd: DemoUser[] = [];
  while (crowd.length < CROWD_SIZE) {
    const topics = random.skewedSample(TOPICS, random.between(2, 4));
    const person = inventPerson(random, crowd.length + 1, topics);
    if (!crowd.some(({ name }) => name === person.name)) crowd.push(await addUser(db, person));
  }
  return crowd;
}

async function fill(db: Db, edition: Edition, users: DemoUser[]): Promise<void> {
  for (const user of users) {
    await joinEdition(db, user.id, edition.id);
    await replaceInterests(db, user.id, edition.id, interestsOf(user));
  }
}

export async function seedEditions(db: Db): Promise<Demo> {
  const random = createRandom(7);
  const cast = await addCast(db);
  const crowd = await addCrowd(db, random);

  const today = eventDayAt(Date.now(), 'Europe/Lisbon');
  const day = (offset: number): string => addDaysToDate(today, offset);
  const current = await createEdition(db, cast.omar.id, {
    name: `Freight Forum ${today.slice(0, 4)}`,
    startDate: today,
    endDate: day(2),
    timezone: 'Europe/Lisbon',
    city: 'Lisbon',
    topics: TOPICS,
  });
  const lastYear = await createEdition(db, cast.omar.id, {
    name: `Freight Forum ${day(-366).slice(0, 4)}`,
    startDate: day(-366),
    endDate: day(-364),
    timezone: 'Europe/Amsterdam',
    city: 'Rotterdam',
    topics: TOPICS,
  });
  const coldChain = await createEdition(db, cast.ines.id, {
    name: 'Cold Chain Days',
    startDate: day(-490),
    endDate: day(-489),
    timezone: 'Europe/Madrid',
    city: 'Valencia',
    topics: TOPICS.slice(0, 8),
  });
  await db.query('UPDATE editions SET invite_code = $2 WHERE id = $1', [
    current.id,
    DEMO_INVITE_CODE,
  ]);

  const regulars = Object.values(cast);
  await fill(db, current, [...regulars, ...crowd]);
  await fill(db, lastYear, [...regulars, ...crowd.slice(0, 60)]);
  await fill(db, coldChain, [...regulars, ...crowd.slice(0, 30)]);
  return { random, cast, crowd, current, lastYear, coldChain };
}
