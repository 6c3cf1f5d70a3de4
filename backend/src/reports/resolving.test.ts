import {
  aDirectThread,
  aMessage,
  bodiesOf,
  generalOf,
  messagesIn,
  reportsOf,
  say,
} from '@wellmet/test/builders/chat';
import { sql } from '@wellmet/test/server/setup';
import { aListener } from '@wellmet/test/server/sockets';
import { expect, test } from 'vitest';

const resolve = ({ organizer, path }, reportId, action) =>
  organizer.post(`${path}/reports/${reportId}/resolve`).send({ action });

/** Rita has reported a direct message from Marta. */
async function aReport() {
  const scene = await aDirectThread();
  const messageId = await say(scene.marta, scene.thread, 'Buy pallets');
  await scene.rita.post('/reports').send({ userId: scene.marta.id, messageId }).expect(204);
  const [{ id }] = await reportsOf(scene.edition);
  return { ...scene, id };
}

test.each([
  ['dismiss', 'Buy pallets'],
  ['remove-message', ''],
  ['remove-member', ''],
])('"%s" closes the report and leaves the text "%s"', async (action, text) => {
  const { edition, rita, thread, id } = await aReport();

  await resolve(edition, id, action);

  expect(await reportsOf(edition)).toEqual([]);
  expect(bodiesOf(await messagesIn(rita, thread))).toEqual([text]);
});

test('a member who is removed cannot post on a socket that was already open', async () => {
  const { edition, marta, id } = await aReport();
  const removed = await aListener(marta);

  await resolve(edition, id, 'remove-member');

  expect((await removed.send(aMessage(await generalOf(edition)))).error.code).toBe('not-found');
});

test('a member who is removed cannot rejoin', async () => {
  const { edition, marta, id } = await aReport();

  await resolve(edition, id, 'remove-member');

  const { body } = await marta.post('/editions/join').send({ inviteCode: edition.inviteCode });
  expect(body.error.code).toBe('barred');
});

test('a member cannot escape removal by leaving first', async () => {
  const { edition, marta, id } = await aReport();
  await marta.delete(`${edition.path}/membership`).expect(204);

  await resolve(edition, id, 'remove-member');

  const { body } = await marta.post('/editions/join').send({ inviteCode: edition.inviteCode });
  expect(body.error.code).toBe('barred');
});

test('an organizer who comes second is told so', async () => {
  const { edition, id } = await aReport();
  await resolve(edition, id, 'dismiss');

  const { body } = await resolve(edition, id, 'remove-member');

  expect(body.error.message).toBe('That report has already been dealt with.');
});

test('an organizer cannot dismiss a report about themselves', async () => {
  const { edition, id } = await aReport();
  await sql('UPDATE reports SET reported_id = $2 WHERE id = $1', [id, edition.organizer.id]);

  expect((await resolve(edition, id, 'dismiss')).status).toBe(404);
});
