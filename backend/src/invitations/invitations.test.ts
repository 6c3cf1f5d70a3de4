import { aUser } from '@wellmet/test/builders/accounts';
import {
  aDoor,
  allow,
  aScan,
  at,
  attendeesOf,
  badgeOf,
  invite,
  remove,
  sendScans,
} from '@wellmet/test/builders/door';
import { anEdition, join } from '@wellmet/test/builders/editions';
import { aSession } from '@wellmet/test/builders/programme';
import { describe, expect, test } from 'vitest';

const invitationsOf = async (user) => (await user.get('/invitations')).body.items;
const accept = (user, edition) => user.post(`/invitations/${edition.id}/accept`);

async function anInvitedUser() {
  const edition = await anEdition();
  const user = await aUser({ name: 'Rita Duarte', company: 'Tejo Transport' });
  const invitation = await invite(edition, {
    email: ` ${user.email.toUpperCase()}`,
    name: 'R. D.',
  });
  return { edition, user, invitation };
}

describe('adding by e-mail', () => {
  test("shows what the organizer typed, never the account's profile", async () => {
    const { edition } = await anInvitedUser();

    expect(await attendeesOf(edition, { filter: 'invited' })).toMatchObject([
      { name: 'R. D.', company: '' },
    ]);
  });

  test('changes nothing for someone who has joined', async () => {
    const { edition, rita } = await aDoor();

    const { body } = await edition.organizer
      .post(`${edition.path}/attendees`)
      .send({ email: rita.email });

    expect(body).toMatchObject({ id: rita.attendeeId, invited: false, added: false });
  });

  test('while the person joins by code makes one membership', async () => {
    const edition = await anEdition();
    const user = await aUser();

    await Promise.all([
      join(user, edition),
      edition.organizer.post(`${edition.path}/attendees`).send({ email: user.email }),
    ]);

    expect(await attendeesOf(edition, { q: user.email })).toHaveLength(1);
  });
});

describe('an invitation', () => {
  test('shows its owner the event and who organizes it', async () => {
    const { edition, user } = await anInvitedUser();

    expect(await invitationsOf(user)).toMatchObject([
      { id: edition.id, organizers: [{ name: 'Olga Organizer' }] },
    ]);
  });

  test('opens nothing until it is accepted', async () => {
    const { edition, user } = await anInvitedUser();

    expect((await user.get(`${edition.path}/badge`)).status).toBe(404);
  });

  test.each([
    ['accepted', accept],
    ['claimed by joining with the code', join],
  ])('keeps its access and check-in when %s', async (_how, claim) => {
    const { edition, user, invitation } = await anInvitedUser();
    const session = await aSession(edition, { restricted: true });
    await allow(edition, session.id, invitation.id);
    await sendScans(edition, aScan({}, { attendeeId: invitation.id, at: at('09:12') }));

    await claim(user, edition);

    expect(await badgeOf(user, edition)).toMatchObject({
      checkedInAt: at('09:12'),
      allowedSessionIds: [session.id],
    });
  });

  test('can be accepted twice', async () => {
    const { edition, user } = await anInvitedUser();
    await accept(user, edition);

    expect((await accept(user, edition)).body.id).toBe(edition.id);
  });

  test('cannot be accepted by anyone else', async () => {
    const { edition } = await anInvitedUser();

    expect((await accept(await aUser(), edition)).status).toBe(404);
  });

  test('cannot be accepted once it is withdrawn', async () => {
    const { edition, user, invitation } = await anInvitedUser();

    await remove(edition, invitation.id);

    expect((await accept(user, edition)).status).toBe(404);
  });

  test('leaves My events when it is dismissed', async () => {
    const { edition, user } = await anInvitedUser();

    await user.delete(`/invitations/${edition.id}`);

    expect(await invitationsOf(user)).toEqual([]);
  });

  test('looks the same to the organizer when it is dismissed', async () => {
    const { edition, user } = await anInvitedUser();
    const before = await attendeesOf(edition);

    await user.delete(`/invitations/${edition.id}`).expect(204);

    expect(await attendeesOf(edition)).toEqual(before);
  });
});
