import {
  aDoor,
  aScan,
  attendeeIdOf,
  attendeesOf,
  invite,
  remove,
  setRole,
  verdictsOf,
} from '@wellmet/test/builders/door';
import { anEdition } from '@wellmet/test/builders/editions';
import { aConnectedPair, contactsOf } from '@wellmet/test/builders/networking';
import { describe, expect, test } from 'vitest';

const rejoin = (user, { inviteCode }) => user.post('/editions/join').send({ inviteCode });

describe('roles', () => {
  test('a new organizer can demote the one who appointed them', async () => {
    const { edition, rita } = await aDoor();
    const olgasId = await attendeeIdOf(edition.organizer, edition);
    await setRole(edition, rita.attendeeId, 'organizer');

    await setRole({ ...edition, organizer: rita }, olgasId, 'attendee');

    expect((await edition.organizer.get(`${edition.path}/roster`)).status).toBe(403);
  });

  test('the last organizer cannot be demoted, even with another one invited', async () => {
    const edition = await anEdition();
    await setRole(edition, (await invite(edition)).id, 'organizer').expect(200);

    const { body } = await setRole(
      edition,
      await attendeeIdOf(edition.organizer, edition),
      'attendee',
    );

    expect(body.error.code).toBe('last-organizer');
  });

  test('two organizers who demote each other at once leave one', async () => {
    const { edition, rita } = await aDoor();
    const olgasId = await attendeeIdOf(edition.organizer, edition);
    await setRole(edition, rita.attendeeId, 'organizer');

    await Promise.all([
      setRole(edition, rita.attendeeId, 'attendee'),
      setRole({ ...edition, organizer: rita }, olgasId, 'attendee'),
    ]);

    expect((await rita.get('/editions')).body.items[0].organizers).toHaveLength(1);
  });

  test("another edition's attendee cannot be promoted", async () => {
    const { rita } = await aDoor();

    expect((await setRole(await anEdition(), rita.attendeeId, 'organizer')).status).toBe(404);
  });
});

describe('removing a member', () => {
  async function aRemovedMember() {
    const { edition, rita } = await aDoor();
    await remove(edition, rita.attendeeId).expect(204);
    return { edition, rita };
  }

  test('voids their badge, even once they are added again', async () => {
    const { edition, rita } = await aRemovedMember();

    await invite(edition, { email: rita.email });

    expect(await verdictsOf(edition, aScan(rita))).toEqual(['not-registered']);
  });

  test('bars them from rejoining', async () => {
    const { edition, rita } = await aRemovedMember();

    expect((await rejoin(rita, edition)).body.error.code).toBe('barred');
  });

  test('is forgiven by adding them by hand', async () => {
    const { edition, rita } = await aRemovedMember();

    await invite(edition, { email: rita.email });

    expect((await rejoin(rita, edition)).status).toBe(200);
  });

  test('can be retried', async () => {
    const { edition, rita } = await aRemovedMember();

    expect((await remove(edition, rita.attendeeId)).status).toBe(204);
  });

  test('keeps their contacts', async () => {
    const { edition, rita } = await aConnectedPair();

    await remove(edition, await attendeeIdOf(rita, edition)).expect(204);

    expect(await contactsOf(rita)).toHaveLength(1);
  });

  test('is refused for the last organizer', async () => {
    const edition = await anEdition();

    const { body } = await remove(edition, await attendeeIdOf(edition.organizer, edition));

    expect(body.error.code).toBe('last-organizer');
  });

  test('does not reach into another edition', async () => {
    const { edition, rita } = await aDoor();

    await remove(await anEdition(), rita.attendeeId);

    expect(await attendeesOf(edition, { q: 'Rita' })).toHaveLength(1);
  });
});
