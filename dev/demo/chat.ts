import { randomUUID } from 'node:crypto';
import {
  insertChannel,
  joinChannel,
  listChannels,
  updateChannel,
} from '@wellmet/backend/channels/queries';
import { insertMessage, markRemoved } from '@wellmet/backend/chat/message-queries';
import { listDirectThreads, markRead } from '@wellmet/backend/chat/thread-queries';
import type { Db } from '@wellmet/backend/db/query';
import { orNotFound } from '@wellmet/backend/http/errors';
import { insertReport } from '@wellmet/backend/reports/queries';
import type { Demo, DemoUser } from './editions.ts';

const HOUR = 60;
const DAY = 24 * HOUR;

type Line = [minutesAgo: number, sender: DemoUser, body: string];

/** Whoever writes has read all that came before. Gives the id of the last message. */
async function write(db: Db, threadId: string, lines: Line[]): Promise<string> {
  const ids: string[] = [];
  for (const [minutesAgo, sender, body] of lines) {
    const { id } = await insertMessage(db, sender.id, { clientId: randomUUID(), threadId, body });
    await db.query(
      'UPDATE messages SET sent_at = now() - make_interval(mins => $2) WHERE id = $1',
      [id, minutesAgo],
    );
    await joinChannel(db, sender.id, threadId);
    await markRead(db, sender.id, threadId);
    ids.push(id);
  }
  return orNotFound(ids.at(-1));
}

async function seedDirectThreads(db: Db, { cast }: Demo): Promise<void> {
  const { rita, omar, marta, kwame, yuki, elise } = cast;

  async function between(user: DemoUser, other: DemoUser): Promise<string> {
    const threads = await listDirectThreads(db, user.id);
    return orNotFound(threads.find(({ person }) => person?.id === other.id)).id;
  }

  await write(db, await between(rita, marta), [
    [18, marta, 'I saw you offer logistics. Do you run chilled to Porto?'],
    [16, rita, 'Every weekday. Coffee after the keynote?'],
    [4, marta, 'Yes. I’m by the north entrance.'],
  ]);
  await write(db, await between(rita, kwame), [
    [365 * DAY, kwame, 'Here is the name of my agent in Algeciras: ask for Pilar.'],
    [365 * DAY - 9, rita, 'Thank you. That will save us a day at the border.'],
    [DAY + 30, kwame, 'Are you in Lisbon this year too?'],
    [DAY, rita, 'I am! Let’s compare notes on the second day.'],
  ]);
  await write(db, await between(rita, elise), [
    [40 * DAY, elise, 'Our first electric truck made Lyon on one charge.'],
    [40 * DAY - 25, rita, 'Wonderful. Send me the numbers when you have them.'],
  ]);
  await write(db, await between(omar, yuki), [
    [35, yuki, 'Could we get a second power socket at our stand?'],
  ]);
}

async function seedChannels(db: Db, { cast, crowd, current }: Demo): Promise<void> {
  const { rita, omar, marta, amara, soren, yuki, lukasz, ines, maximiliana } = cast;
  const editionId = current.id;
  const [general] = await listChannels(db, omar.id, { editionId });
  const open = (name: string): Promise<string> => insertChannel(db, editionId, { name });
  const seller = orNotFound(crowd.at(-1));

  await write(db, orNotFound(general).id, [
    [DAY, omar, 'Welcome, everyone. Doors open at eight, and your badge works without Wi-Fi.'],
    [2 * HOUR, maximiliana, 'Is there somewhere to leave a suitcase?'],
    [2 * HOUR - 3, rita, 'Yes, left of the main entrance. It is free.'],
    [50, soren, 'Will the slides be shared afterwards?'],
    [47, omar, 'They will, the day after each talk.'],
    [9, lukasz, 'Found a blue scarf in the Auditorium. It is at the front desk.'],
  ]);

  const coldChain = await open('Cold chain');
  await write(db, coldChain, [
    [3 * HOUR, amara, 'Which loggers do you trust below minus twenty?'],
    [3 * HOUR - 6, yuki, 'We tested five last winter. Happy to show the results at our stand.'],
    [80, marta, 'Count me in. Around two?'],
    [75, rita, 'Two works for me.'],
  ]);

  const rides = await open('Rides to the airport');
  await markRemoved(db, await write(db, rides, [[4 * HOUR, seller, 'Cheap pallets!']]));
  await write(db, rides, [[90, ines, 'Sharing a taxi on the last day at five. Two seats left.']]);
  const messageId = await write(db, rides, [
    [30, seller, 'CHEAPEST PALLETS IN EUROPE!!! Message me for a price list.'],
  ]);
  const note = 'This is the second advert from them today.';
  await insertReport(db, ines.id, { editionId, userId: seller.id, messageId, note });

  await open('Hiring');
  const dinner = await open('Speakers’ dinner');
  await write(db, dinner, [[DAY, omar, 'Our table is booked for eight, by the river.']]);
  await updateChannel(db, dinner, { archived: true });
}

export async function seedChat(db: Db, demo: Demo): Promise<void> {
  await seedDirectThreads(db, demo);
  await seedChannels(db, demo);
}
