import { anEdition } from '@wellmet/test/builders/editions';
import { aRoom, aSession, aSponsor, aTrack } from '@wellmet/test/builders/programme';
import { describe, expect, test } from 'vitest';

async function aTopic({ organizer, path }) {
  return (await organizer.post(`${path}/topics`).send({ name: 'Ports' })).body;
}

describe.each([
  ['sessions', aSession],
  ['rooms', aRoom],
  ['tracks', aTrack],
  ['sponsors', aSponsor],
  ['topics', aTopic],
])('%s', (things, create) => {
  test('cannot be changed through another edition', async () => {
    const item = await create(await anEdition());
    const { organizer, path } = await anEdition();

    expect((await organizer.patch(`${path}/${things}/${item.id}`).send(item)).status).toBe(404);
  });

  test('are still there after a deletion through another edition', async () => {
    const [edition, other] = [await anEdition(), await anEdition()];
    const item = await create(edition);

    await other.organizer.delete(`${other.path}/${things}/${item.id}`);

    const { body } = await edition.organizer
      .patch(`${edition.path}/${things}/${item.id}`)
      .send(item);
    expect(body).toEqual(item);
  });
});
