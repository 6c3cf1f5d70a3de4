import { aCodeFor, aUser, signIn } from '@wellmet/test/builders/accounts';
import { aPushToken } from '@wellmet/test/builders/announcements';
import { aDirectThread, generalOf, messagesIn, say } from '@wellmet/test/builders/chat';
import { invite } from '@wellmet/test/builders/door';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { aConnectedPair, connect, contactsOf } from '@wellmet/test/builders/networking';
import { AN_IMAGE } from '@wellmet/test/builders/programme';
import { server, sql } from '@wellmet/test/server/setup';
import { aListener } from '@wellmet/test/server/sockets';
import { beforeAll, describe, expect, test } from 'vitest';
import { keyedHash } from '../auth/secrets.ts';

async function everyRowOfEveryTable() {
  const tables = await sql(
    `SELECT format('%I.%I', schemaname, tablename) AS name
     FROM pg_tables WHERE schemaname IN ('public', 'pgboss')`,
  );
  const rows = await Promise.all(tables.map(({ name }) => sql(`SELECT t::text FROM ${name} t`)));
  return JSON.stringify(rows).toLowerCase();
}

/** Marta leaves a trace in every way that the product allows. */
async function aBusyAccount() {
  const { edition, rita, marta, thread } = await aDirectThread();
  const { organizer, path } = edition;
  const { body: me } = await marta.put('/me/photo').type('image/png').send(AN_IMAGE).expect(200);
  await aPushToken(marta);
  await aCodeFor(marta.email);
  const messageId = await say(marta, thread, 'Hello');
  await say(marta, await generalOf(edition), 'Hello, all');

  await rita
    .patch(`/contacts/${marta.id}`)
    .send({ note: 'Marta Oliveira needs a quote' })
    .expect(200);
  await rita.put(`${path}/hidden/${marta.id}`).send({ note: 'Marta Oliveira, again' }).expect(204);
  expect((await rita.post('/reports').send({ userId: marta.id, messageId })).ok).toBe(true);

  const former = await anAttendee(edition);
  await connect(marta, former, edition);
  await former.patch(`/contacts/${marta.id}`).send({ note: 'Kept after she left' }).expect(200);
  await marta.delete(`/contacts/${former.id}`).expect(204);
  await (await anAttendee(edition)).put(`/blocks/${marta.id}`).expect(204);

  const { badgeToken } = (await marta.get(`${path}/badge`)).body;
  const scans = [{ id: crypto.randomUUID(), badgeToken, at: new Date().toISOString() }];
  await organizer.post(`${path}/scans`).send({ scans }).expect(200);

  const next = await anEdition({ organizer });
  await organizer
    .post(`${next.path}/attendees`)
    .send({ email: marta.email, name: marta.name })
    .expect(201);
  const own = await anEdition({ organizer: marta });
  await marta
    .post(`${own.path}/announcements`)
    .send({ title: 'Hi', body: 'Hi', push: true })
    .expect(201);

  return { ...marta, photoId: me.photoUrl.split('/').at(-1) };
}

describe('after deletion no table holds', () => {
  let user, before, after;

  beforeAll(async () => {
    user = await aBusyAccount();
    before = await everyRowOfEveryTable();
    await user.delete('/me').expect(204);
    after = await everyRowOfEveryTable();
  });

  const limitKey = (subject) => keyedHash(server.parts.settings.AUTH_SECRET, subject);

  test.each([
    ['the address', () => user.email],
    ['the name', () => 'oliveira'],
    ['the photo', () => user.photoId],
    ['the id', () => user.id],
    ['a rate limit on the address', () => limitKey(user.email)],
    ['a rate limit on the id', () => limitKey(user.id)],
  ])('%s', (_what, trace) => {
    expect([before.includes(trace()), after.includes(trace())]).toEqual([true, false]);
  });
});

test('deletion closes the sockets of every phone', async () => {
  const user = await aUser();
  const { socket } = await aListener(await signIn(user.email));

  await user.delete('/me');

  await expect.poll(() => socket.connected).toBe(false);
});

test('messages stay, with no sender', async () => {
  const { rita, marta, thread } = await aDirectThread();
  await say(marta, thread, 'Hello');

  await marta.delete('/me');

  expect(await messagesIn(rita, thread)).toMatchObject([{ body: 'Hello', senderId: null }]);
});

test("a contact's phone is told to look again", async () => {
  const { rita, marta } = await aConnectedPair();
  const { changes } = await aListener(rita);

  await marta.delete('/me');

  await expect.poll(() => changes).toEqual(expect.arrayContaining(['contacts', 'inbox']));
});

test('the same address starts afresh', async () => {
  const { marta } = await aConnectedPair();
  await marta.delete('/me');

  expect(await contactsOf(await signIn(marta.email))).toEqual([]);
});

describe('an edition whose only organizer is deleted', () => {
  let edition, attendee;

  beforeAll(async () => {
    edition = await anEdition();
    attendee = await anAttendee(edition);
    await edition.organizer.delete('/me').expect(204);
  });

  test('stays readable', async () => {
    expect((await attendee.get(`${edition.path}/agenda`)).status).toBe(200);
  });

  test('closes to new members', async () => {
    const { body } = await (
      await aUser()
    )
      .post('/editions/join')
      .send({ inviteCode: edition.inviteCode });

    expect(body.error.code).toBe('edition-closed');
  });
});

test('someone who was invited as an organizer can take over from a deleted one', async () => {
  const edition = await anEdition();
  const successor = await aUser();
  const { id } = await invite(edition, { email: successor.email });
  await edition.organizer.patch(`${edition.path}/attendees/${id}`).send({ role: 'organizer' });
  await edition.organizer.delete('/me').expect(204);

  expect((await successor.post(`/invitations/${edition.id}/accept`)).body.role).toBe('organizer');
});
