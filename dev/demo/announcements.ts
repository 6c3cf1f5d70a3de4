import { createSignIn } from '@wellmet/backend/auth/queries';
import type { Db } from '@wellmet/backend/db/query';
import type { Edition } from '@wellmet/contract/editions';
import type { Demo } from './editions.ts';

const DAY_MINUTES = 24 * 60;
const PEOPLE_WITH_PUSH = 96;

interface DemoAnnouncement {
  minutesAgo: number;
  push: boolean;
  title: string;
  body: string;
}

const THIS_YEAR: DemoAnnouncement[] = [
  {
    minutesAgo: 12,
    push: true,
    title: 'Overflow seats for the keynotes',
    body: 'The Auditorium is filling up fast, so every keynote is also shown live on the big screen in the foyer.\n\nThere are 120 more seats there, with headphones and step-free access. The front row of the Auditorium stays free for wheelchair users and their companions.',
  },
  {
    minutesAgo: 55,
    push: true,
    title: 'Wi-Fi, cloakroom and charging',
    body: 'Join the network “Freight Forum”; it needs no password. The cloakroom is by the north entrance, and there are charging lockers beside it.',
  },
  {
    minutesAgo: 140,
    push: false,
    title: 'Shuttle buses run every 20 minutes',
    body: 'They leave from Cais do Sodré, stop C, and return until half an hour after the last session. Your badge is your ticket.',
  },
  {
    minutesAgo: DAY_MINUTES + 200,
    push: true,
    title: 'Have your badge ready at the door',
    body: 'Tap Badge at the top of the screen and hold it up to one of our crew. It works without a connection.',
  },
  {
    minutesAgo: 6 * DAY_MINUTES + 410,
    push: false,
    title: 'Welcome to Freight Forum',
    body: 'We look forward to three days with you in Lisbon. Before you arrive, pick the topics that you offer and seek, and People will show you who is worth meeting, and why.',
  },
];

const LAST_YEAR: DemoAnnouncement[] = [
  {
    minutesAgo: 363 * DAY_MINUTES,
    push: true,
    title: 'Thank you, Rotterdam',
    body: 'Everyone you connected with stays in Contacts. See you next year in Lisbon.',
  },
];

async function post(db: Db, edition: Edition, announcements: DemoAnnouncement[]): Promise<void> {
  for (const { title, body, push, minutesAgo } of announcements) {
    await db.query(
      `INSERT INTO announcements (edition_id, author_id, title, body, push, posted_at)
       VALUES ($1, $2, $3, $4, $5, now() - make_interval(mins => $6))`,
      [edition.id, edition.createdBy, title, body, push, minutesAgo],
    );
  }
}

/** Gives every sign-in that has none a made-up token, on either platform in turn. */
export async function registerEveryPhone(db: Db): Promise<void> {
  await db.query(
    `INSERT INTO push_tokens (sign_in_id, token, platform)
     SELECT id, random_token(),
       CASE row_number() OVER () % 2 WHEN 0 THEN 'ios' ELSE 'android' END::push_platform
     FROM sign_ins
     ON CONFLICT DO NOTHING`,
  );
}

export async function seedAnnouncements(db: Db, { crowd, current, lastYear }: Demo): Promise<void> {
  await post(db, current, THIS_YEAR);
  await post(db, lastYear, LAST_YEAR);
  for (const { id } of crowd.slice(0, PEOPLE_WITH_PUSH)) await createSignIn(db, id);
  await registerEveryPhone(db);
}
