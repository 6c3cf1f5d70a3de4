import { aUser } from '@wellmet/test/builders/accounts';
import {
  aDirectThread,
  aMessage,
  bodiesOf,
  messagesIn,
  numbered,
  say,
} from '@wellmet/test/builders/chat';
import { sql } from '@wellmet/test/server/setup';
import { aListener } from '@wellmet/test/server/sockets';
import { expect, test } from 'vitest';

async function aConversation() {
  const pair = await aDirectThread();
  return { ...pair, sender: await aListener(pair.rita), reader: await aListener(pair.marta) };
}

test('a message is acknowledged with the id that it is stored under', async () => {
  const { marta, thread, sender } = await aConversation();

  const answer = await sender.send(aMessage(thread));

  const [stored] = await messagesIn(marta, thread);
  expect(answer).toEqual({ id: stored.id });
});

test('the reader hears the stored message', async () => {
  const { marta, thread, sender, reader } = await aConversation();

  await sender.send(aMessage(thread, 'On my way'));

  await reader.hearEverything();
  expect(bodiesOf(reader.messages)).toEqual(['On my way']);
  expect(reader.messages).toEqual(await messagesIn(marta, thread));
});

test('nobody else hears a direct message, not even an organizer', async () => {
  const { edition, thread, sender } = await aConversation();
  const organizer = await aListener(edition.organizer);

  await sender.send(aMessage(thread));

  await organizer.hearEverything();
  expect(organizer.messages).toEqual([]);
});

test('the same message from five sockets at once is stored and delivered once', async () => {
  const { rita, thread, reader } = await aConversation();
  const senders = await Promise.all(Array.from({ length: 5 }, () => aListener(rita)));
  const message = aMessage(thread);

  const answers = await Promise.all(senders.map(({ send }) => send(message)));

  await reader.hearEverything();
  expect(reader.messages).toHaveLength(1);
  expect(answers).toEqual(Array(5).fill({ id: reader.messages[0].id }));
});

test('a retry of a stored message succeeds even after the connection has ended', async () => {
  const { rita, marta, thread, sender } = await aConversation();
  const message = aMessage(thread);
  const { id } = await sender.send(message);

  await marta.delete(`/contacts/${rita.id}`);

  expect(await sender.send(message)).toEqual({ id });
});

test('a hundred messages sent without waiting are stored in order', async () => {
  const { rita, marta, thread } = await aDirectThread();

  await say(rita, thread, ...numbered(100));

  expect(bodiesOf(await messagesIn(marta, thread))).toEqual(numbered(100));
});

test('the 301st message in half a minute is refused', async () => {
  const { thread, sender } = await aConversation();
  await sender.send(aMessage(thread));
  await sql(`UPDATE rate_limits SET points = 299 WHERE key LIKE 'messages:%'`);

  const answers = [await sender.send(aMessage(thread)), await sender.send(aMessage(thread))];

  expect(answers.map(({ error }) => error?.code)).toEqual([undefined, 'rate-limited']);
});

test('removing a contact stops a socket that is already open', async () => {
  const { rita, marta, thread, sender } = await aConversation();

  await marta.delete(`/contacts/${rita.id}`);

  expect((await sender.send(aMessage(thread))).error.code).toBe('not-connected');
});

test('a block stops a socket that is already open', async () => {
  const { rita, marta, thread, sender } = await aConversation();

  await marta.put(`/blocks/${rita.id}`);

  expect((await sender.send(aMessage(thread))).error.code).toBe('not-found');
});

test('a sign-in that expires stops its open socket', async () => {
  const { rita, thread, sender } = await aConversation();

  await sql('UPDATE sign_ins SET expires_at = now() WHERE user_id = $1', [rita.id]);

  expect((await sender.send(aMessage(thread))).error.code).toBe('signed-out');
});

test("an outsider cannot write in a pair's thread", async () => {
  const { thread } = await aDirectThread();
  const outsider = await aListener(await aUser());

  expect((await outsider.send(aMessage(thread))).error.code).toBe('not-found');
});

test.each([
  ['a blank', 'body', ' \n '],
  ['an over-long', 'body', 'x'.repeat(2001)],
  ['a NUL in the', 'body', 'a\0b'],
  ['a malformed', 'clientId', '1'],
  ['a malformed', 'threadId', 'general'],
  ['the wrong', 'threadType', 'channel'],
])('%s %s is refused by name', async (_what, field, value) => {
  const { thread, sender } = await aConversation();

  const { error } = await sender.send({ ...aMessage(thread), [field]: value });

  expect(error).toEqual({ code: 'invalid-input', message: expect.stringContaining(field) });
});

test('a message of 2,000 characters arrives whole', async () => {
  const { rita, marta, thread } = await aDirectThread();

  await say(rita, thread, 'é'.repeat(2000));

  expect(bodiesOf(await messagesIn(marta, thread))).toEqual(['é'.repeat(2000)]);
});

test('a message that asks for no acknowledgement is still stored', async () => {
  const { marta, thread, sender } = await aConversation();

  sender.socket.emit('message:send', aMessage(thread, 'First'));
  await sender.send(aMessage(thread, 'Second'));

  expect(bodiesOf(await messagesIn(marta, thread))).toEqual(['First', 'Second']);
});
