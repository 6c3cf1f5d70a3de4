import type { ImportKind, ImportReport } from '@wellmet/contract/imports';
import { attendeesOf } from './door.ts';
import { anEdition, type TestEdition } from './editions.ts';
import { agendaOf } from './programme.ts';

type Content = string | Uint8Array;

export const lines = (...rows: string[]) => rows.join('\n');

function upload({ organizer, path }: TestEdition, kind: ImportKind, content: Content, query = {}) {
  return organizer
    .post(`${path}/imports/${kind}`)
    .query(query)
    .type('application/octet-stream')
    .send(Buffer.from(content));
}

const importer =
  (kind: ImportKind) =>
  async (edition: TestEdition, content: Content, query = {}): Promise<ImportReport> =>
    (await upload(edition, kind, content, query).expect(200)).body;

export const importAttendees = importer('attendees');
export const importAgenda = importer('agenda');

export async function inviteesOf(edition: TestEdition) {
  const invited = await attendeesOf(edition, { filter: 'invited' });
  return invited.map(({ email, name, company }) => ({ email, name, company }));
}

/** The agenda's sessions, each with the names of its room and track. */
export async function sessionsOf(edition: TestEdition) {
  const { sessions, rooms, tracks } = await agendaOf(edition);
  return sessions.map((session) => ({
    ...session,
    room: rooms.find(({ id }) => id === session.roomId)?.name,
    track: tracks.find(({ id }) => id === session.trackId)?.name,
  }));
}

/** Imports a file into a new edition, and gives the report with the people invited. */
export async function attendeesFrom(content: Content, query = {}) {
  const edition = await anEdition();
  return { ...(await importAttendees(edition, content, query)), people: await inviteesOf(edition) };
}

/** The same for an agenda. The edition is from 9 to 11 March 2027, an hour ahead of UTC. */
export async function agendaFrom(content: Content, traits = {}) {
  const edition = await anEdition({ timezone: 'Europe/Berlin', ...traits });
  return { ...(await importAgenda(edition, content)), sessions: await sessionsOf(edition) };
}

export async function refusalOf(kind: ImportKind, content: Content, query = {}) {
  const { status, body } = await upload(await anEdition(), kind, content, query);
  return `${status} ${body.error?.message}`;
}
