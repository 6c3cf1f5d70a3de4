import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { agendaOf, aMap, aRoom, aSession, aTrack } from '@wellmet/test/builders/programme';
import { aListener } from '@wellmet/test/server/sockets';
import { describe, expect, test } from 'vitest';

test('a member reads the sessions, rooms and tracks in one answer', async () => {
  const edition = await anEdition();
  const [room, track] = [await aRoom(edition), await aTrack(edition)];
  const session = await aSession(edition, { roomId: room.id, trackId: track.id });
  const attendee = await anAttendee(edition);

  const { body } = await attendee.get(`${edition.path}/agenda`);

  expect(body).toMatchObject({ sessions: [session], rooms: [room], tracks: [track] });
});

test('a large agenda is sent compressed', async () => {
  const edition = await anEdition();
  await aSession(edition, { description: 'Freight. '.repeat(1000) });

  const { headers } = await edition.organizer.get(`${edition.path}/agenda`);

  expect(headers['content-encoding']).toBe('gzip');
});

test('a script that cannot decompress gets plain JSON', async () => {
  const { organizer, path } = await anEdition();

  const { headers } = await organizer
    .get(`${path}/agenda`)
    .set('Accept-Encoding', 'identity')
    .expect(200);

  expect(headers).not.toHaveProperty('content-encoding');
});

test('an edit shows in the very next read', async () => {
  const edition = await anEdition();
  await agendaOf(edition);

  const room = await aRoom(edition);

  expect((await agendaOf(edition)).rooms).toEqual([room]);
});

test('members hear that the agenda has changed', async () => {
  const edition = await anEdition();
  const { changes } = await aListener(await anAttendee(edition));

  await aRoom(edition);

  await expect.poll(() => changes).toEqual(['agenda']);
});

describe('a phone that holds the agenda', () => {
  async function statusAfter(change) {
    const edition = await anEdition();
    const session = await aSession(edition);
    const read = () => edition.organizer.get(`${edition.path}/agenda`);
    const { etag } = (await read()).headers;
    await change(edition, `${edition.path}/sessions/${session.id}`);
    return (await read().set('If-None-Match', etag)).status;
  }

  test('does not download it again when only another edition’s has changed', async () => {
    expect(await statusAfter(async () => aSession(await anEdition()))).toBe(304);
  });

  test.each([
    ['a new room', (edition) => aRoom(edition)],
    ['a new track', (edition) => aTrack(edition)],
    ['a new map', (edition) => aMap(edition)],
    ['an edited session', ({ organizer }, path) => organizer.patch(path).send({ title: 'New' })],
    ['a deleted session', ({ organizer }, path) => organizer.delete(path)],
    ['a new zone', ({ organizer, path }) => organizer.patch(path).send({ timezone: 'UTC' })],
  ])('downloads it again after %s', async (_what, change) => {
    expect(await statusAfter(change)).toBe(200);
  });
});

describe('my schedule', () => {
  async function aSavedSession(traits = {}) {
    const edition = await anEdition();
    const session = await aSession(edition, traits);
    const attendee = await anAttendee(edition);
    const path = `${edition.path}/schedule/${session.id}`;
    await attendee.put(path).expect(204);
    const scheduleOf = async (user) => (await user.get(`${edition.path}/schedule`)).body.items;
    return { edition, session, attendee, path, scheduleOf };
  }

  test('holds a session once, however often it is saved', async () => {
    const { session, attendee, path, scheduleOf } = await aSavedSession();

    await attendee.put(path).expect(204);

    expect(await scheduleOf(attendee)).toEqual([session.id]);
  });

  test('takes a restricted session whose list I am not on', async () => {
    const { session, attendee, scheduleOf } = await aSavedSession({ restricted: true });

    expect(await scheduleOf(attendee)).toEqual([session.id]);
  });

  test('is mine alone', async () => {
    const { edition, scheduleOf } = await aSavedSession();

    expect(await scheduleOf(edition.organizer)).toEqual([]);
  });

  test('loses a session that I remove', async () => {
    const { attendee, path, scheduleOf } = await aSavedSession();

    await attendee.delete(path);

    expect(await scheduleOf(attendee)).toEqual([]);
  });

  test('loses a session that an organizer deletes', async () => {
    const { edition, session, attendee, scheduleOf } = await aSavedSession();

    await edition.organizer.delete(`${edition.path}/sessions/${session.id}`);

    expect(await scheduleOf(attendee)).toEqual([]);
  });

  test('refuses another edition’s session', async () => {
    const { organizer, path } = await anEdition();
    const foreign = await aSession(await anEdition());

    expect((await organizer.put(`${path}/schedule/${foreign.id}`)).status).toBe(404);
  });
});
