import { aBadgeHolder, allow, attendeesOf } from '@wellmet/test/builders/door';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { agendaFrom, importAgenda, lines, sessionsOf } from '@wellmet/test/builders/imports';
import { agendaOf, aRoom, aSession } from '@wellmet/test/builders/programme';
import { aListener } from '@wellmet/test/server/sockets';
import { expect, test } from 'vitest';

const aFile = (...rows) => lines('Title,Date,Time,Room,ID', ...rows);
const KEYNOTE = 'Keynote,9 March,09:00-10:00,Hall';
const PANEL = 'Panel,9 March,10:00-11:00,Hall';

async function anAgendaOf(...rows) {
  const edition = await anEdition();
  await importAgenda(edition, aFile(...rows));
  return { edition, ids: (await sessionsOf(edition)).map(({ id }) => id) };
}

test('a preview writes nothing', async () => {
  const edition = await anEdition();

  await importAgenda(edition, aFile(KEYNOTE), { preview: true });

  expect(await agendaOf(edition)).toMatchObject({ sessions: [], rooms: [] });
});

test('attendees’ phones hear of an import', async () => {
  const edition = await anEdition();
  const { changes } = await aListener(await anAttendee(edition));

  await importAgenda(edition, aFile(KEYNOTE));

  await expect.poll(() => changes).toContain('agenda');
});

test('a session with no room goes to the main room', async () => {
  const { sessions } = await agendaFrom(aFile('Keynote,9 March,09:00-10:00'));

  expect(sessions).toMatchObject([{ room: 'Main room' }]);
});

test('an existing room is found in any letter case', async () => {
  const edition = await anEdition();
  const room = await aRoom(edition, { name: 'Salão' });

  await importAgenda(edition, aFile('Keynote,9 March,09:00-10:00,SALÃO'));

  expect(await sessionsOf(edition)).toMatchObject([{ roomId: room.id }]);
});

test('HTML in a file becomes plain text', async () => {
  const { sessions } = await agendaFrom(aFile(KEYNOTE.replace('Keynote', '<b>Q&amp;A</b>')));

  expect(sessions).toMatchObject([{ title: 'Q&A' }]);
});

test('overlaps in a room make one warning, and back-to-back is none', async () => {
  const { warnings } = await agendaFrom(aFile(KEYNOTE, PANEL, 'Demo,9 March,09:30-10:30,Hall'));

  expect(warnings).toEqual([expect.stringContaining('2 overlaps')]);
});

test('importing again changes nothing, though ids and whole rows repeat', async () => {
  const rows = [`${KEYNOTE},7`, `${KEYNOTE},7`, `${PANEL},7`];
  const { edition } = await anAgendaOf(...rows);

  const report = await importAgenda(edition, aFile(...rows.toReversed()));

  expect(report).toMatchObject({ added: 0, updated: 0, unchanged: 3 });
});

test.each([
  ['time', 'Keynote,10 March,14:00-15:00,Hall', { startsAt: '2027-03-10T14:00:00.000Z' }],
  ['title', 'Opening,9 March,09:00-10:00,Hall', { title: 'Opening' }],
  ['room', 'Keynote,9 March,09:00-10:00,Foyer', { room: 'Foyer' }],
])('a row with a new %s updates its session', async (_, row, change) => {
  const { edition, ids } = await anAgendaOf(KEYNOTE);

  await importAgenda(edition, aFile(row));

  expect(await sessionsOf(edition)).toMatchObject([{ id: ids[0], ...change }]);
});

test('an update says what the session had before', async () => {
  const { edition } = await anAgendaOf(KEYNOTE);

  const { updatedRows } = await importAgenda(edition, aFile(KEYNOTE.replace('Hall', 'Foyer')));

  expect(updatedRows).toMatchObject([{ row: 2, changes: [{ field: 'room', before: 'Hall' }] }]);
});

test('a unique id finds its session when all else has changed, with a warning', async () => {
  const { edition } = await anAgendaOf(`${KEYNOTE},7`);

  expect(await importAgenda(edition, aFile('Opening,10 March,14:00-15:00,Foyer,7'))).toMatchObject({
    updated: 1,
    warnings: [expect.stringContaining('each id still means the same session')],
  });
});

test('ids that each export makes anew double nothing', async () => {
  const { edition } = await anAgendaOf(`${KEYNOTE},monday-1`);

  expect((await importAgenda(edition, aFile(`${KEYNOTE},tuesday-1`))).unchanged).toBe(1);
});

test('an exact match is made before a near one', async () => {
  const { edition } = await anAgendaOf(PANEL);

  const report = await importAgenda(edition, aFile('Panel,9 March,08:00-09:00,Hall', PANEL));

  expect(report).toMatchObject({ addedRows: [{ row: 2 }], updated: 0, unchanged: 1 });
});

test('of sessions with one title and room, a moved one matches that of its own day', async () => {
  const { edition, ids } = await anAgendaOf(
    'Lunch,9 March,12-13h,Hall',
    'Lunch,10 March,12-13h,Hall',
  );

  await importAgenda(edition, aFile('Lunch,10 March,13-14h,Hall'));

  expect((await sessionsOf(edition))[1]).toMatchObject({
    id: ids[1],
    startsAt: '2027-03-10T13:00:00.000Z',
  });
});

test('two sessions that swap slots keep their titles', async () => {
  const { edition, ids } = await anAgendaOf(KEYNOTE, 'Panel,10 March,09:00-10:00,Hall');

  await importAgenda(
    edition,
    aFile('Panel,9 March,09:00-10:00,Hall', 'Keynote,10 March,09:00-10:00,Hall'),
  );

  expect(await sessionsOf(edition)).toMatchObject([
    { id: ids[1], title: 'Panel' },
    { id: ids[0], title: 'Keynote' },
  ]);
});

test('a session that the file lacks is kept, and named', async () => {
  const { edition } = await anAgendaOf(KEYNOTE, PANEL);

  const { warnings } = await importAgenda(edition, aFile(KEYNOTE));

  expect(warnings).toEqual(['The agenda keeps 1 session that this file lacks: “Panel”.']);
  expect(await sessionsOf(edition)).toHaveLength(2);
});

test('an update keeps what the file has no column for', async () => {
  const edition = await anEdition();
  const typed = { description: 'By hand', speakers: ['Ana Reis'], restricted: true, capacity: 20 };
  const { roomId } = await aSession(edition, { title: 'Panel', ...typed });

  await importAgenda(edition, lines('Title,When', 'Panel,9 March 10:00-11:30'));

  expect(await sessionsOf(edition)).toMatchObject([
    { ...typed, roomId, endsAt: '2027-03-09T11:30:00.000Z' },
  ]);
});

test('a renamed session stays in people’s schedules', async () => {
  const { edition, ids } = await anAgendaOf(KEYNOTE);
  const rita = await anAttendee(edition);
  await rita.put(`${edition.path}/schedule/${ids[0]}`);

  await importAgenda(edition, aFile(KEYNOTE.replace('Keynote', 'Opening')));

  const [renamed] = (await sessionsOf(edition)).filter(({ title }) => title === 'Opening');
  expect((await rita.get(`${edition.path}/schedule`)).text).toContain(renamed.id);
});

test('a moved session keeps its access list', async () => {
  const { edition, ids } = await anAgendaOf(KEYNOTE);
  const rita = await aBadgeHolder(edition);
  await allow(edition, ids[0], rita.attendeeId);

  await importAgenda(edition, aFile('Keynote,10 March,14:00-15:00,Hall'));

  const moved = (await sessionsOf(edition)).at(-1);
  expect(await attendeesOf(edition, { allowedIn: moved.id })).toMatchObject([
    { id: rita.attendeeId },
  ]);
});
