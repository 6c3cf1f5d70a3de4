import { randomUUID } from 'node:crypto';
import { MAX_ANNOUNCEMENTS } from '@wellmet/contract/announcements';
import { anAddress, signIn } from '@wellmet/test/builders/accounts';
import {
  anAnnouncement,
  announce,
  aPushToken,
  feedOf,
  reachOf,
  ROOM_CHANGE,
} from '@wellmet/test/builders/announcements';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { sql } from '@wellmet/test/server/setup';
import { aListener } from '@wellmet/test/server/sockets';
import { expect, test } from 'vitest';

test('an attendee reads the feed newest first', async () => {
  const edition = await anEdition();
  const attendee = await anAttendee(edition);
  const first = await anAnnouncement(edition, { title: 'Welcome' });
  const second = await anAnnouncement(edition, { title: 'Lunch is served' });

  const { body } = await attendee.get(`${edition.path}/announcements`);

  expect(body.items).toEqual([second, first]);
});

test('an attendee cannot post', async () => {
  const edition = await anEdition();
  const attendee = await anAttendee(edition);

  await attendee.post(`${edition.path}/announcements`).send(ROOM_CHANGE).expect(403);

  expect(await feedOf(edition)).toEqual([]);
});

test('a connected member hears of a new announcement', async () => {
  const edition = await anEdition();
  const { changes } = await aListener(await anAttendee(edition));

  await anAnnouncement(edition);

  await expect.poll(() => changes).toContain('announcements');
});

test('the same id sent twice at once posts once', async () => {
  const edition = await anEdition();
  const id = randomUUID();

  await Promise.all([anAnnouncement(edition, { id }), anAnnouncement(edition, { id })]);

  expect(await feedOf(edition)).toHaveLength(1);
});

test('the id of another edition’s announcement is refused', async () => {
  const { id } = await anAnnouncement(await anEdition());

  const response = await announce(await anEdition(), { id });

  expect(response.status).toBe(409);
});

test('an announcement cannot be read through another edition', async () => {
  const { id } = await anAnnouncement(await anEdition());
  const other = await anEdition();

  const response = await other.organizer.get(`${other.path}/announcements/${id}`);

  expect(response.status).toBe(404);
});

test.each([
  [{ title: 'x'.repeat(81) }, 'title: Use at most 80 characters.'],
  [{ body: 'x'.repeat(1001) }, 'body: Use at most 1000 characters.'],
  [{ title: '  ' }, 'title: Fill this in.'],
  [{ push: 'yes' }, 'push: Use true or false.'],
])('bad input is refused with its cause (%#)', async (traits, message) => {
  const response = await announce(await anEdition(), traits).expect(400);

  expect(response.body.error.message).toBe(message);
});

test('a full feed takes no more', async () => {
  const edition = await anEdition();
  await sql(
    `INSERT INTO announcements (edition_id, title, body, push)
     SELECT $1, 'Title', 'Body', false FROM generate_series(1, $2)`,
    [edition.id, MAX_ANNOUNCEMENTS],
  );

  await announce(edition).expect(413);

  expect(await feedOf(edition)).toHaveLength(MAX_ANNOUNCEMENTS);
});

test('an organizer removes an announcement', async () => {
  const edition = await anEdition();
  const { id } = await anAnnouncement(edition);

  await edition.organizer.delete(`${edition.path}/announcements/${id}`).expect(204);

  expect(await feedOf(edition)).toEqual([]);
});

test('another edition’s organizer cannot remove it', async () => {
  const edition = await anEdition();
  const { id } = await anAnnouncement(edition);
  const other = await anEdition();

  await other.organizer.delete(`${other.path}/announcements/${id}`);

  expect(await feedOf(edition)).toHaveLength(1);
});

test('an announcement outlives its author’s account', async () => {
  const edition = await anEdition();
  const attendee = await anAttendee(edition);
  const posted = await anAnnouncement(edition);

  await sql('DELETE FROM users WHERE id = $1', [edition.organizer.id]);

  const { body } = await attendee.get(`${edition.path}/announcements/${posted.id}`);
  expect(body).toEqual({ ...posted, authorId: null });
});

test('the reach leaves out those who are only invited', async () => {
  const edition = await anEdition();
  await anAttendee(edition);
  await sql('INSERT INTO memberships (edition_id, invited_email) VALUES ($1, $2)', [
    edition.id,
    anAddress(),
  ]);

  expect(await reachOf(edition)).toMatchObject({ people: 2 });
});

test('the reach counts a person with two phones once', async () => {
  const edition = await anEdition();
  const attendee = await anAttendee(edition);
  await aPushToken(attendee);
  await aPushToken(await signIn(attendee.email));

  expect(await reachOf(edition)).toMatchObject({ peopleWithPush: 1 });
});
