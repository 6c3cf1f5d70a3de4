import { aUser } from '@wellmet/test/builders/accounts';
import { aMatchedPair } from '@wellmet/test/builders/networking';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

const upload = (user, bytes) => user.put('/me/photo').type('application/octet-stream').send(bytes);

async function aPhotoOf(user) {
  const jpeg = await sharp({ create: { width: 900, height: 700, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { Artist: 'Taken at home' } })
    .jpeg()
    .toBuffer();
  return (await upload(user, jpeg).expect(200)).body.photoUrl;
}

test('a change to one field leaves the others', async () => {
  const user = await aUser({ name: 'Rita', company: 'Tejo' });

  const { body } = await user.patch('/me').send({ title: 'Director' });

  expect(body).toMatchObject({ name: 'Rita', title: 'Director', company: 'Tejo' });
});

test('a name is stored as NFC', async () => {
  expect((await aUser({ name: 'Zoe\u0308' })).name).toBe('Zo\u00eb');
});

describe('a photo', () => {
  test('comes back without its metadata', async () => {
    const user = await aUser();

    const { body } = await user.get(await aPhotoOf(user));

    expect(await sharp(body).metadata()).not.toHaveProperty('exif');
  });

  test('is deleted when another replaces it', async () => {
    const user = await aUser();
    const firstUrl = await aPhotoOf(user);

    await aPhotoOf(user);

    expect((await user.get(firstUrl)).status).toBe(404);
  });

  test.each([
    ['public', 200],
    ['contacts', 404],
    ['nobody', 404],
  ])('of someone who chose %s answers %i to a fellow member', async (visibility, status) => {
    const { rita, marta } = await aMatchedPair({ visibility });

    expect((await rita.get(await aPhotoOf(marta))).status).toBe(status);
  });

  test('is closed to someone with no edition in common', async () => {
    const url = await aPhotoOf(await aUser());

    expect((await (await aUser()).get(url)).status).toBe(404);
  });

  test.each([
    ['text', Buffer.from('hello'), 'not-an-image'],
    ['empty', Buffer.alloc(0), 'not-an-image'],
    ['an SVG', Buffer.from('<svg width="9" height="9"></svg>'), 'not-an-image'],
    ['over 10 MB', Buffer.alloc(10 * 2 ** 20 + 1), 'too-large'],
  ])('that is %s is refused', async (_kind, bytes, code) => {
    expect((await upload(await aUser(), bytes)).body.error.code).toBe(code);
  });
});
