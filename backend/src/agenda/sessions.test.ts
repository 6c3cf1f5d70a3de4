import { randomUUID } from 'node:crypto';
import { MAX_SESSIONS } from '@wellmet/contract/agenda';
import { anEdition } from '@wellmet/test/builders/editions';
import { agendaOf, aRoom, aSession, aTrack } from '@wellmet/test/builders/programme';
import { sql } from '@wellmet/test/server/setup';
import { expect, test } from 'vitest';

async function anEditableSession(traits = {}) {
  const edition = await anEdition();
  const session = await aSession(edition, traits);
  const { organizer, path } = edition;
  return {
    edition,
    session,
    change: (changes) => organizer.patch(`${path}/sessions/${session.id}`).send(changes),
    copyWith: (changes) =>
      organizer.post(`${path}/sessions`).send({ ...session, id: undefined, ...changes }),
  };
}

test('a session that is sent twice is created once', async () => {
  const { edition, session, copyWith } = await anEditableSession();

  await copyWith({ id: session.id }).expect(201);

  expect((await agendaOf(edition)).sessions).toEqual([session]);
});

test('a change to one field leaves the others', async () => {
  const { edition, session, change } = await anEditableSession({
    restricted: true,
    capacity: 20,
    speakers: ['Yuki Tanabe'],
    description: 'Pallets.',
  });

  await change({ title: 'Renamed' });

  expect((await agendaOf(edition)).sessions).toEqual([{ ...session, title: 'Renamed' }]);
});

test('two organizers’ changes at the same moment both hold', async () => {
  const { edition, change } = await anEditableSession();

  await Promise.all([change({ title: 'Renamed' }), change({ capacity: 12 })]);

  expect((await agendaOf(edition)).sessions).toMatchObject([{ title: 'Renamed', capacity: 12 }]);
});

test('a change cannot give a session another id', async () => {
  const { session, change } = await anEditableSession();

  expect((await change({ id: randomUUID() })).body.id).toBe(session.id);
});

test('a time with an offset comes back in UTC', async () => {
  const { session } = await anEditableSession({ startsAt: '2027-03-09T11:30:00+02:00' });

  expect(session.startsAt).toBe('2027-03-09T09:30:00.000Z');
});

test.each([
  ['endsAt', { endsAt: '2027-03-09T10:00:00Z' }],
  ['endsAt', { startsAt: '2027-03-09T12:00:00Z' }],
  ['startsAt', { startsAt: '9 March' }],
  ['title', { title: ' ' }],
  ['capacity', { capacity: 0 }],
  ['capacity', { capacity: 2 ** 31 }],
  ['speakers.0', { speakers: ['A\0B'] }],
])('a bad %s is refused by name: %j', async (field, changes) => {
  const { change } = await anEditableSession();

  const { body } = await change(changes).expect(400);

  expect(body.error.message).toContain(`${field}:`);
});

test.each([
  ['roomId', aRoom],
  ['trackId', aTrack],
])('a new session cannot take its %s from another edition', async (field, create) => {
  const { copyWith } = await anEditableSession();
  const foreign = await create(await anEdition());

  const { body } = await copyWith({ [field]: foreign.id }).expect(400);

  expect(body.error.message).toContain(`${field}: This event has no such`);
});

test('a session cannot be moved to another edition’s room', async () => {
  const { change } = await anEditableSession();
  const foreign = await aRoom(await anEdition());

  expect((await change({ roomId: foreign.id })).status).toBe(400);
});

test('an overlap in the same room is still saved', async () => {
  const { copyWith } = await anEditableSession();

  expect((await copyWith({ title: 'Same room, same time' })).status).toBe(201);
});

test('a session past the limit is refused, and the limit is named', async () => {
  const { session, copyWith } = await anEditableSession();
  await sql(
    `INSERT INTO sessions (edition_id, room_id, title, starts_at, ends_at)
     SELECT edition_id, room_id, title, starts_at, ends_at
     FROM sessions, generate_series(2, $2) WHERE id = $1`,
    [session.id, MAX_SESSIONS],
  );

  const { body } = await copyWith({}).expect(413);

  expect(body.error.message).toBe(`An event can have at most ${MAX_SESSIONS} sessions.`);
});
