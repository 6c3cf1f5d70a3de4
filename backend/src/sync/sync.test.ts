import { ACCOUNT_COPIES, EDITION_COPIES } from '@wellmet/contract/sync';
import { aUser } from '@wellmet/test/builders/accounts';
import { anAttendee } from '@wellmet/test/builders/editions';
import { aFullEdition } from '@wellmet/test/server/full-edition';
import { describe, expect, test } from 'vitest';

const { edition } = await aFullEdition();
const attendee = await anAttendee(edition, { offers: ['Logistics'] });

async function syncOne(user, copy) {
  return (await user.post('/sync').send({ copies: [{ editionId: edition.id, ...copy }] })).body
    .items[0];
}

describe.each([
  ...ACCOUNT_COPIES.map((name) => [name, '']),
  ...EDITION_COPIES.map((name) => [name, edition.path]),
])('the copy "%s"', (name, prefix) => {
  test('comes with the data and the ETag of its own route', async () => {
    const { body, headers } = await attendee.get(`${prefix}/${name}`).expect(200);

    expect(await syncOne(attendee, { name })).toEqual({ data: body, etag: headers.etag });
  });

  test('is left out when the phone holds it already', async () => {
    const { etag } = await syncOne(attendee, { name });

    expect(await syncOne(attendee, { name, etag })).toBeNull();
  });
});

test.each(EDITION_COPIES)('a non-member is given nothing of "%s"', async (name) => {
  expect(await syncOne(await aUser(), { name })).toBeNull();
});
