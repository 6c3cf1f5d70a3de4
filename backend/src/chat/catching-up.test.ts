import {
  aDirectThread,
  aSharedChannel,
  bodiesOf,
  messagesIn,
  numbered,
  say,
  threadAsSeenBy,
} from '@wellmet/test/builders/chat';
import { anAttendee } from '@wellmet/test/builders/editions';
import { sql } from '@wellmet/test/server/setup';
import { describe, expect, test } from 'vitest';

const deleteUser = ({ id }) => sql('DELETE FROM users WHERE id = $1', [id]);

test('messages after a seq come newest first', async () => {
  const { rita, marta, thread } = await aDirectThread();
  await say(rita, thread, 'One', 'Two', 'Three');

  const { body } = await marta.get(`/threads/${thread.id}/messages?after=1`);

  expect(bodiesOf(body.items)).toEqual(['Three', 'Two']);
});

test('the pages of 120 missed messages leave no gap', async () => {
  const { rita, marta, thread } = await aDirectThread();
  await say(rita, thread, 'Seen', ...numbered(120));

  expect(bodiesOf(await messagesIn(marta, thread, 1))).toEqual(numbered(120));
});

test('a reader who keeps catching up with ten writers at once skips none', async () => {
  const { edition, rita, general } = await aSharedChannel();
  const writers = await Promise.all(Array.from({ length: 10 }, () => anAttendee(edition)));
  const read = [];
  const catchUp = async () => read.push(...(await messagesIn(rita, general, read.at(-1)?.seq)));

  let isWriting = true;
  const writing = Promise.all(writers.map((writer) => say(writer, general, ...numbered(20))));
  void writing.finally(() => (isWriting = false));
  while (isWriting) await catchUp();
  await catchUp();

  expect(read.map(({ seq }) => `Seq ${seq}`)).toEqual(numbered(200, 'Seq'));
});

test.each(['after=soon', 'after=-1', 'after=99999999999', 'before=1.5', 'cursor=abc'])(
  '?%s is refused by name',
  async (query) => {
    const { rita, thread } = await aDirectThread();

    const { body } = await rita.get(`/threads/${thread.id}/messages?${query}`).expect(400);

    expect(body.error.message).toContain(query.split('=')[0]);
  },
);

test('an organizer cannot read a direct thread', async () => {
  const { edition, thread } = await aDirectThread();

  expect((await edition.organizer.get(`/threads/${thread.id}/messages`)).status).toBe(404);
});

test("a deleted account's messages stay, with no sender", async () => {
  const { rita, marta, thread } = await aDirectThread();
  await say(marta, thread, 'Goodbye');

  await deleteUser(marta);

  expect(await messagesIn(rita, thread)).toMatchObject([
    { body: 'Goodbye', senderId: null, sender: null },
  ]);
});

test('an account with messages and a block can be deleted', async () => {
  const { rita, marta, thread } = await aDirectThread();
  await say(marta, thread, 'Hello');
  await say(rita, thread, 'Goodbye');
  await marta.put(`/blocks/${rita.id}`);

  await deleteUser(marta);

  expect(await threadAsSeenBy(rita, thread)).toMatchObject({ person: null });
});

describe("a thread's revision", () => {
  async function isRevisedBy(change) {
    const scene = await aSharedChannel();
    const messageId = await say(scene.marta, scene.general, 'Hello');
    const before = await threadAsSeenBy(scene.rita, scene.general);
    await change({ ...scene, messageId });
    return (await threadAsSeenBy(scene.rita, scene.general)).revision > before.revision;
  }

  test.each([
    ['is renamed', ({ marta }) => marta.patch('/me').send({ name: 'Marta Costa' })],
    ['chooses Nobody', ({ marta }) => marta.patch('/me').send({ visibility: 'nobody' })],
    ['is deleted', ({ marta }) => deleteUser(marta)],
    ['is blocked', ({ rita, marta }) => rita.put(`/blocks/${marta.id}`)],
    ['blocks a reader', ({ rita, marta }) => marta.put(`/blocks/${rita.id}`)],
    [
      'has a post removed',
      ({ edition, messageId }) => edition.organizer.delete(`${edition.path}/messages/${messageId}`),
    ],
  ])('goes up when a sender %s', async (_what, change) => {
    expect(await isRevisedBy(change)).toBe(true);
  });

  test.each([
    ['a new message', ({ marta, general }) => say(marta, general, 'Again')],
    ["a sender's new bio", ({ marta }) => marta.patch('/me').send({ bio: 'Hello' })],
    ["a mere reader's new name", ({ rita }) => rita.patch('/me').send({ name: 'Rita Costa' })],
  ])('stays as it is after %s', async (_what, change) => {
    expect(await isRevisedBy(change)).toBe(false);
  });
});
