import {
  aDirectThread,
  aMessage,
  aSharedChannel,
  bodiesOf,
  messagesIn,
  say,
  threadAsSeenBy,
} from '@wellmet/test/builders/chat';
import { aListener } from '@wellmet/test/server/sockets';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

async function addPhoto(user) {
  const pixels = { width: 8, height: 8, channels: 3, background: 'teal' } as const;
  const photo = await sharp({ create: pixels }).png().toBuffer();
  await user.put('/me/photo').type('application/octet-stream').send(photo).expect(200);
}

test.each([
  ['public', { photoUrl: expect.any(String), nameOnly: false }],
  ['contacts', { photoUrl: null, nameOnly: true }],
  ['nobody', { photoUrl: null, nameOnly: true }],
])('a post shows a reader as much of its sender as "%s" allows', async (visibility, shown) => {
  const { rita, marta, general } = await aSharedChannel({ visibility });
  await addPhoto(marta);
  const reader = await aListener(rita);

  await say(marta, general, 'Hello');

  await reader.hearEverything();
  const heardAndFetched = [...reader.messages, ...(await messagesIn(rita, general))];
  const sender = { name: 'Marta Oliveira', ...shown };
  expect(heardAndFetched.map((message) => message.sender)).toEqual([sender, sender]);
});

describe.each([
  ['the blocker', 'rita', 'marta'],
  ['the blocked person', 'marta', 'rita'],
])('%s', (_who, readerKey, posterKey) => {
  async function aPostAfterABlock() {
    const scene = await aSharedChannel();
    const listener = await aListener(scene[readerKey]);
    await scene.rita.put(`/blocks/${scene.marta.id}`).expect(204);
    await say(scene[posterKey], scene.general, 'Hello');
    return { ...scene, reader: scene[readerKey], listener };
  }

  test("does not hear the other's post on a socket that was already open", async () => {
    const { listener } = await aPostAfterABlock();

    await listener.hearEverything();

    expect(listener.messages).toEqual([]);
  });

  test("cannot fetch the other's post", async () => {
    const { reader, general } = await aPostAfterABlock();

    expect(await messagesIn(reader, general)).toEqual([]);
  });

  test("finds no trace of the other's post in Inbox", async () => {
    const { reader, general } = await aPostAfterABlock();

    expect(await threadAsSeenBy(reader, general)).toMatchObject({ lastMessage: null, unread: 0 });
  });
});

describe('someone who has left the edition, on a socket that was already open,', () => {
  async function aLeaver() {
    const scene = await aSharedChannel();
    const leaver = await aListener(scene.rita);
    await scene.rita.delete(`${scene.edition.path}/membership`).expect(204);
    return { ...scene, leaver };
  }

  test('hears no more posts', async () => {
    const { marta, general, leaver } = await aLeaver();

    await say(marta, general, 'Hello');

    await leaver.hearEverything();
    expect(leaver.messages).toEqual([]);
  });

  test('cannot post', async () => {
    const { general, leaver } = await aLeaver();

    expect((await leaver.send(aMessage(general))).error.code).toBe('not-found');
  });
});

test('blocking an organizer hides no post from the organizer side', async () => {
  const { edition, marta, general } = await aSharedChannel();
  await say(edition.organizer, general, 'Welcome');
  await marta.put(`/blocks/${edition.organizer.id}`).expect(204);
  await say(marta, general, 'Buy pallets');

  const { body } = await edition.organizer.get(`${general.path}/posts`);

  expect(bodiesOf(body.items)).toEqual(['Buy pallets', 'Welcome']);
});

test('a removed post loses its text, and a late retry does not bring it back', async () => {
  const { edition, rita, marta, general } = await aSharedChannel();
  const [poster, post] = [await aListener(marta), aMessage(general, 'Buy pallets')];
  const { id } = await poster.send(post);

  await edition.organizer.delete(`${edition.path}/messages/${id}`);
  await poster.send(post);

  expect(await messagesIn(rita, general)).toMatchObject([{ body: '', removed: true }]);
});

test('an organizer cannot remove a direct message that nobody reported', async () => {
  const { edition, rita, marta, thread } = await aDirectThread();
  const messageId = await say(marta, thread, 'Hello');

  await edition.organizer.delete(`${edition.path}/messages/${messageId}`).expect(404);

  expect(bodiesOf(await messagesIn(rita, thread))).toEqual(['Hello']);
});
