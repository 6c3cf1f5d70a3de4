import { aDirectThread, numbered, say, threadAsSeenBy } from '@wellmet/test/builders/chat';
import { aListener } from '@wellmet/test/server/sockets';
import { expect, test } from 'vitest';

const markRead = (user, thread, seq) =>
  user.put(`/threads/${thread.id}/read`).send({ seq }).expect(204);

test('a new contact has an empty thread, with the edition met', async () => {
  const { rita, thread } = await aDirectThread();

  expect(await threadAsSeenBy(rita, thread)).toMatchObject({
    person: { name: 'Marta Oliveira' },
    editionMet: { name: 'Freight Forum' },
    lastMessage: null,
  });
});

test('a thread carries its last message', async () => {
  const { rita, marta, thread } = await aDirectThread();

  await say(marta, thread, 'One', 'Two');

  expect((await threadAsSeenBy(rita, thread)).lastMessage.body).toBe('Two');
});

test("only the other person's messages count as unread", async () => {
  const { rita, marta, thread } = await aDirectThread();

  await say(rita, thread, 'One');
  await say(marta, thread, 'Two', 'Three');

  expect((await threadAsSeenBy(rita, thread)).unread).toBe(2);
});

test('a late mark from another phone does not make messages unread again', async () => {
  const { rita, marta, thread } = await aDirectThread();
  await say(marta, thread, ...numbered(5));

  await markRead(rita, thread, 4);
  await markRead(rita, thread, 1);

  expect((await threadAsSeenBy(rita, thread)).unread).toBe(1);
});

test('a mark past the end hides no later message', async () => {
  const { rita, marta, thread } = await aDirectThread();
  await markRead(rita, thread, 1000);

  await say(marta, thread, 'Later');

  expect((await threadAsSeenBy(rita, thread)).unread).toBe(1);
});

test('the sender learns nothing when a message is read', async () => {
  const { rita, marta, thread } = await aDirectThread();
  await say(marta, thread, 'Hello');
  const [before, sender] = [await threadAsSeenBy(marta, thread), await aListener(marta)];

  await markRead(rita, thread, 1);

  await sender.hearEverything();
  expect([await threadAsSeenBy(marta, thread), sender.changes]).toEqual([before, []]);
});

test('an unchanged Inbox is not downloaded again', async () => {
  const { rita, marta, thread } = await aDirectThread();
  await say(marta, thread, 'Hello');
  const { headers } = await rita.get('/threads');

  expect((await rita.get('/threads').set('If-None-Match', headers.etag)).status).toBe(304);
});

test('a contact who chose Nobody shows only a name', async () => {
  const { rita, thread } = await aDirectThread({ visibility: 'nobody' });

  expect((await threadAsSeenBy(rita, thread)).person).toMatchObject({
    name: 'Marta Oliveira',
    company: '',
  });
});

test('a thread outlives its connection', async () => {
  const { rita, marta, thread } = await aDirectThread();
  await say(marta, thread, 'Hello');

  await marta.delete(`/contacts/${rita.id}`);

  expect(await threadAsSeenBy(rita, thread)).toMatchObject({ connectedAt: null });
});

test('a former contact with no edition in common shows only a name', async () => {
  const { edition, rita, marta, thread } = await aDirectThread();
  await say(marta, thread, 'Hello');

  await marta.delete(`/contacts/${rita.id}`);
  await marta.delete(`${edition.path}/membership`);

  expect(await threadAsSeenBy(rita, thread)).toMatchObject({
    person: { company: '', nameOnly: true },
    lastMessage: { sender: { nameOnly: true } },
  });
});

test('a block hides the thread from both', async () => {
  const { rita, marta, thread } = await aDirectThread();
  await say(marta, thread, 'Hello');

  await rita.put(`/blocks/${marta.id}`);

  const seen = [await threadAsSeenBy(rita, thread), await threadAsSeenBy(marta, thread)];
  expect(seen).toEqual([undefined, undefined]);
});
