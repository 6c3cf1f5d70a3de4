import { randomUUID } from 'node:crypto';
import { MAX_CHANNELS } from '@wellmet/contract/channels';
import {
  aChannel,
  aSharedChannel,
  bodiesOf,
  messagesIn,
  numbered,
  say,
  threadAsSeenBy,
} from '@wellmet/test/builders/chat';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { server } from '@wellmet/test/server/setup';
import { expect, test } from 'vitest';
import { insertChannel } from './queries.ts';

const create = ({ organizer, path }, channel) => organizer.post(`${path}/channels`).send(channel);

test('an edition starts with General, which members join on arrival', async () => {
  const edition = await anEdition();
  const attendee = await anAttendee(edition);

  const { body } = await attendee.get(`${edition.path}/channels`);

  expect(body.items).toMatchObject([{ name: 'General', joined: true }]);
});

test('what was posted before someone arrived is not unread for them', async () => {
  const { edition, marta, general } = await aSharedChannel();
  await say(marta, general, 'Before');
  const newcomer = await anAttendee(edition);

  await say(marta, general, 'After');

  expect((await threadAsSeenBy(newcomer, general)).unread).toBe(1);
});

test('a member can read a channel without joining it', async () => {
  const { edition, rita, marta } = await aSharedChannel();
  const channel = await aChannel(edition);

  await say(marta, channel, 'Hello');

  expect(bodiesOf(await messagesIn(rita, channel))).toEqual(['Hello']);
});

test('posting joins a channel', async () => {
  const { edition, marta } = await aSharedChannel();
  const channel = await aChannel(edition);

  await say(marta, channel, 'Hello');

  expect((await threadAsSeenBy(marta, channel)).joined).toBe(true);
});

test('a channel that someone has left has nothing unread for them', async () => {
  const { rita, marta, general } = await aSharedChannel();
  await rita.delete(`${general.path}/membership`);

  await say(marta, general, 'Hello');

  expect(await threadAsSeenBy(rita, general)).toMatchObject({ joined: false, unread: 0 });
});

test('joining twice marks nothing as read', async () => {
  const { rita, marta, general } = await aSharedChannel();
  await say(marta, general, 'Hello');

  const { body } = await rita.put(`${general.path}/membership`);

  expect(body).toMatchObject({ joined: true, unread: 1 });
});

test('a retried create makes one channel', async () => {
  const edition = await anEdition();
  const channel = { id: randomUUID(), name: 'Customs' };
  await create(edition, channel);

  await create(edition, channel).expect(201);

  const { body } = await edition.organizer.get(`${edition.path}/channels`);
  expect(body.items.map(({ name }) => name)).toEqual(['General', 'Customs']);
});

test('a name is used once in an edition, whatever its case', async () => {
  const { body } = await create(await anEdition(), { name: 'GENERAL' });

  expect(body.error.code).toBe('name-taken');
});

test('a channel past the limit is refused, naming the limit', async () => {
  const edition = await anEdition();
  for (const name of numbered(MAX_CHANNELS - 1)) {
    await insertChannel(server.parts.pool, edition.id, { name });
  }

  const { body } = await create(edition, { name: 'One more' });

  expect(body.error.message).toBe('An event can have at most 200 channels.');
});

test('nobody can post in an archived channel', async () => {
  const { edition, general } = await aSharedChannel();

  await edition.organizer.patch(general.path).send({ archived: true });

  await expect(say(edition.organizer, general, 'Hello')).rejects.toThrow('archived');
});

test('a restored channel takes posts again', async () => {
  const { edition, rita, general } = await aSharedChannel();
  await edition.organizer.patch(general.path).send({ archived: true });

  await edition.organizer.patch(general.path).send({ archived: false });

  await say(rita, general, 'Hello');
  expect(bodiesOf(await messagesIn(rita, general))).toEqual(['Hello']);
});

test("an organizer cannot reach another edition's channel through their own", async () => {
  const { rita, general } = await aSharedChannel();
  const own = await anEdition({ organizer: rita });

  const response = await rita.patch(`${own.path}/channels/${general.id}`).send({ archived: true });

  expect(response.status).toBe(404);
});
