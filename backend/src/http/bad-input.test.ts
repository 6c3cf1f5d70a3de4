import { aFullEdition, callRoute } from '@wellmet/test/server/full-edition';
import { ROUTES } from '@wellmet/test/server/route-table';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

const { edition, ids } = await aFullEdition();
const { organizer, path } = edition;

const BODIES = ROUTES.flatMap(([route, , bodyOf]) => (bodyOf ? [[route, bodyOf(ids)]] : []));
const UPLOADS = BODIES.filter(([, body]) => Buffer.isBuffer(body)).map(([route]) => route);
const FORMS = BODIES.filter(([, body]) => !Buffer.isBuffer(body));
const FIELDS = FORMS.flatMap(([route, body]) =>
  Object.keys(body).map((field) => [field, route, body]),
);
const ID_PARAMS = ROUTES.flatMap(([route]) =>
  (route.match(/(?<=\/:)\w+/g) ?? []).map((name) => [name, route]),
);

function expectRefusal({ status, body }, expectedStatus, cause) {
  expect([status, body.error?.message]).toEqual([expectedStatus, expect.stringContaining(cause)]);
}

describe.each([
  ['a NUL', 'a\0b'],
  ['an over-long value', 'x'.repeat(20_000)],
  ['a value of the wrong type', { deep: [true] }],
])('%s is refused by name', (_kind, value) => {
  test.each(FIELDS)('in %s of %s', async (field, route, body) => {
    expectRefusal(await callRoute(organizer, route, ids, { ...body, [field]: value }), 400, field);
  });
});

test.each(ID_PARAMS)('a bad %s is refused by name in %s', async (name, route) => {
  const body = BODIES.find(([known]) => known === route)?.[1];

  expectRefusal(await callRoute(organizer, route, { ...ids, [name]: 'no%00id' }, body), 400, name);
});

test.each(FORMS)('%s refuses a list in place of its fields', async (route) => {
  expect((await callRoute(organizer, route, ids, [1])).status).toBe(400);
});

test.each(UPLOADS)('%s refuses an oversized file with its limit', async (route) => {
  expectRefusal(await callRoute(organizer, route, ids, Buffer.alloc(21 * 2 ** 20)), 413, ' MB');
});

describe.each(['%%%', 'bm90IGpzb24', Buffer.from('[1e99,"\\u0000"]').toString('base64url')])(
  'the cursor %s',
  (cursor) => {
    const lists = ['suggestions', 'people', 'attendees', 'reports'].map((list) => [
      list,
      `${path}/${list}`,
    ]);

    test.each([...lists, ['messages', `/threads/${ids.threadId}/messages`]])(
      'is refused by name for %s',
      async (_list, url) => {
        expectRefusal(await organizer.get(url).query({ cursor }), 400, 'cursor');
      },
    );
  },
);

test.each(['people', 'attendees'])('a NUL in a search of %s is refused', async (list) => {
  expectRefusal(await organizer.get(`${path}/${list}?q=a%00`), 400, 'NUL');
});

test('half of a surrogate pair is refused', async () => {
  expectRefusal(await organizer.patch('/me').send({ name: '\ud83d' }), 400, 'broken character');
});

test('malformed JSON is called that', async () => {
  expectRefusal(await organizer.patch('/me').type('json').send('{"name":'), 400, 'not valid JSON');
});

test('a path that cannot be decoded is called that', async () => {
  expectRefusal(await organizer.get('/editions/%E0%A4%A/agenda'), 400, 'decode');
});

test('an oversized body is refused with its limit', async () => {
  expectRefusal(await organizer.patch('/me').send({ bio: 'x'.repeat(2 ** 21) }), 413, '1 MB');
});

test('a small file that holds a huge image is refused with its limit', async () => {
  const create = { width: 8000, height: 8000, channels: 3, background: 'white' };
  const png = await sharp({ create }).png().toBuffer();

  expectRefusal(await organizer.put('/me/photo').send(png), 413, '50 megapixels');
});
