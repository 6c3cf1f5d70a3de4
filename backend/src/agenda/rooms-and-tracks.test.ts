import { anEdition } from '@wellmet/test/builders/editions';
import { agendaOf, aRoom, aSession, aTrack } from '@wellmet/test/builders/programme';
import { describe, expect, test } from 'vitest';

describe.each([
  ['rooms', aRoom],
  ['tracks', aTrack],
])('%s', (things, create) => {
  test('cannot share a name, whatever its case', async () => {
    const edition = await anEdition();
    await create(edition, { name: 'Évora' });

    const { body } = await edition.organizer
      .post(`${edition.path}/${things}`)
      .send({ name: 'éVORA' });

    expect(body.error.code).toBe('name-taken');
  });

  test('are created once when sent twice', async () => {
    const edition = await anEdition();
    const first = await create(edition);

    await create(edition, first);

    expect((await agendaOf(edition))[things]).toEqual([first]);
  });

  test('can be deleted', async () => {
    const edition = await anEdition();
    const { id } = await create(edition);

    await edition.organizer.delete(`${edition.path}/${things}/${id}`);

    expect((await agendaOf(edition))[things]).toEqual([]);
  });
});

test('renaming a room keeps its pin', async () => {
  const edition = await anEdition();
  const room = await aRoom(edition, { mapX: 0, mapY: 0.25 });

  await edition.organizer.patch(`${edition.path}/rooms/${room.id}`).send({ name: 'Tagus' });

  expect((await agendaOf(edition)).rooms).toEqual([{ ...room, name: 'Tagus' }]);
});

test.each([{ mapX: 0.5 }, { mapX: 1.2, mapY: 0.5 }])('the pin %j is refused', async (pin) => {
  const { organizer, path } = await anEdition();

  expect((await organizer.post(`${path}/rooms`).send({ name: 'Tagus', ...pin })).status).toBe(400);
});

test('a room that has sessions cannot be deleted', async () => {
  const edition = await anEdition();
  const { roomId } = await aSession(edition);

  const { body } = await edition.organizer.delete(`${edition.path}/rooms/${roomId}`);

  expect(body.error.code).toBe('room-in-use');
});

test('deleting a track keeps its sessions', async () => {
  const edition = await anEdition();
  const track = await aTrack(edition);
  const session = await aSession(edition, { trackId: track.id });

  await edition.organizer.delete(`${edition.path}/tracks/${track.id}`);

  expect((await agendaOf(edition)).sessions).toEqual([{ ...session, trackId: null }]);
});

test('tracks that are given no colour get different ones', async () => {
  const edition = await anEdition();

  const first = await aTrack(edition, { name: 'Ports' });
  const second = await aTrack(edition, { name: 'Rail' });

  expect(first.color).not.toBe(second.color);
});
