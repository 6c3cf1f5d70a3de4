import { createHash } from 'node:crypto';
import { BADGE_HASH_LENGTH } from '@wellmet/contract/check-in-roster';
import { aDoor, allow, aScan, at, sendScans, undo } from '@wellmet/test/builders/door';
import { anAttendee } from '@wellmet/test/builders/editions';
import { aSession } from '@wellmet/test/builders/programme';
import { server, sql } from '@wellmet/test/server/setup';
import { aListener } from '@wellmet/test/server/sockets';
import { describe, expect, test } from 'vitest';
import { inTransaction } from '../db/query.ts';

const hashOf = ({ badgeToken }) =>
  createHash('sha256').update(badgeToken).digest('hex').slice(0, BADGE_HASH_LENGTH);

const rosterOf = ({ organizer, path }, version = '') =>
  organizer.get(`${path}/roster`).set('If-None-Match', version);

/** Downloads the roster, and gives the function that asks what has changed since. */
async function holdRoster(edition) {
  const { version } = (await rosterOf(edition)).body;
  return () => rosterOf(edition, version);
}

test('a roster holds the hash of a badge, and neither its token nor an e-mail address', async () => {
  const { edition, rita } = await aDoor();

  expect((await rosterOf(edition)).body.people).toContainEqual({
    id: rita.attendeeId,
    name: 'Rita Duarte',
    company: 'Tejo Transport',
    searchText: 'rita duarte tejo transport',
    badgeHash: hashOf(rita),
    allowedSessionIds: [],
    checkIns: {},
  });
});

test.each(['"1.2"', 'nonsense'])(
  'the unknown version %s gets the whole roster',
  async (version) => {
    const { edition } = await aDoor();

    expect((await rosterOf(edition, version)).body.isWhole).toBe(true);
  },
);

test('the doors hear that someone was scanned', async () => {
  const { edition, rita } = await aDoor();
  const { changes } = await aListener(edition.organizer);

  await sendScans(edition, aScan(rita));

  await expect.poll(() => changes).toContain('roster');
});

describe('a door that holds the roster is sent', () => {
  test('nothing while it is unchanged', async () => {
    const askAgain = await holdRoster((await aDoor()).edition);

    await aDoor();

    expect((await askAgain()).status).toBe(304);
  });

  test('only the newcomer after a join', async () => {
    const { edition } = await aDoor();
    const askAgain = await holdRoster(edition);

    await anAttendee(edition, { name: 'Nuno New' });

    expect((await askAgain()).body).toMatchObject({
      isWhole: false,
      people: [{ name: 'Nuno New' }],
    });
  });

  test('only the person scanned after a scan', async () => {
    const { edition, rita } = await aDoor();
    const askAgain = await holdRoster(edition);

    await sendScans(edition, aScan(rita, { at: at('09:12') }));

    expect((await askAgain()).body.people).toMatchObject([{ checkIns: { entrance: at('09:12') } }]);
  });

  test('a check-in that was undone', async () => {
    const { edition, rita } = await aDoor();
    const scan = aScan(rita);
    await sendScans(edition, scan);
    const askAgain = await holdRoster(edition);

    await undo(edition, scan);

    expect((await askAgain()).body.people[0].checkIns).toEqual({});
  });

  test('a change to an access list', async () => {
    const { edition, rita } = await aDoor();
    const session = await aSession(edition, { restricted: true });
    const askAgain = await holdRoster(edition);

    await allow(edition, session.id, rita.attendeeId);

    expect((await askAgain()).body.people).toMatchObject([{ allowedSessionIds: [session.id] }]);
  });

  test('a new name', async () => {
    const { edition, rita } = await aDoor();
    const askAgain = await holdRoster(edition);

    await rita.patch('/me').send({ name: 'Rita Sousa' });

    expect((await askAgain()).body.people).toMatchObject([{ name: 'Rita Sousa' }]);
  });

  test('the badge of a deleted account, as void', async () => {
    const { edition, rita } = await aDoor();
    const askAgain = await holdRoster(edition);

    await sql('DELETE FROM users WHERE id = $1', [rita.id]);

    expect((await askAgain()).body.voidedBadgeHashes).toEqual([hashOf(rita)]);
  });

  test('a change that began before its download and was committed after', async () => {
    const { edition, rita } = await aDoor();

    const askAgain = await inTransaction(server.parts.pool, async (db) => {
      await db.query(`UPDATE users SET name = 'Rita Late' WHERE id = $1`, [rita.id]);
      await anAttendee(edition);
      return holdRoster(edition);
    });

    expect((await askAgain()).body.people).toMatchObject([{ name: 'Rita Late' }]);
  });
});
