import { anAttendee, anEdition, declare, join } from '@wellmet/test/builders/editions';
import {
  aConnectedPair,
  aMatchedPair,
  ask,
  connect,
  contactsOf,
} from '@wellmet/test/builders/networking';
import { aListener } from '@wellmet/test/server/sockets';
import { describe, expect, test } from 'vitest';

const edit = (user, other, changes) =>
  user.patch(`/contacts/${other.id}`).send(changes).expect(200);

async function theNextEdition(...members) {
  const next = await anEdition({ startDate: '2028-03-07', endDate: '2028-03-09' });
  for (const member of members) await join(member, next);
  return next;
}

describe('the edition met', () => {
  test('is where the request was sent, though the next edition began before its answer', async () => {
    const { edition, rita, marta } = await aMatchedPair();
    const { body: request } = await ask(rita, marta, edition);
    await theNextEdition(rita, marta);

    await marta.post(`/connections/${request.id}/accept`);

    expect(await contactsOf(marta)).toMatchObject([{ editionMet: { id: edition.id } }]);
  });

  test('is neither moved nor doubled by meeting again', async () => {
    const { edition, rita, marta } = await aConnectedPair();

    await ask(marta, rita, await theNextEdition(rita, marta)).expect(200);

    expect(await contactsOf(rita)).toMatchObject([{ editionMet: { id: edition.id } }]);
  });

  test('stays after leaving it', async () => {
    const { edition, rita } = await aConnectedPair();

    await rita.delete(`${edition.path}/membership`).expect(204);

    expect(await contactsOf(rita)).toMatchObject([{ editionMet: { name: 'Freight Forum' } }]);
  });

  test('orders the list newest first, and then by name', async () => {
    const { rita } = await aConnectedPair();
    const next = await theNextEdition(rita);
    for (const name of ['Zoë', 'Émile'])
      await connect(rita, await anAttendee(next, { name }), next);

    const names = (await contactsOf(rita)).map(({ person }) => person.name);

    expect(names).toEqual(['Émile', 'Zoë', 'Marta Oliveira']);
  });
});

test('reasons stay as they stood after interests change', async () => {
  const { edition, marta } = await aConnectedPair();

  await declare(marta, edition, { offers: ['Pricing'] });

  expect((await contactsOf(marta))[0].reasons).toEqual([
    { rule: 'complement', topic: 'Logistics', mySide: 'seek', theirSide: 'offer' },
  ]);
});

test('the other person never receives my note or flag', async () => {
  const { rita, marta } = await aConnectedPair();
  const before = await contactsOf(marta);

  await edit(rita, marta, { note: 'Send a quote', followUp: true });

  expect(await contactsOf(marta)).toEqual(before);
});

test.each([
  ['contacts', true],
  ['nobody', false],
])('a contact who chose %s is shown to be at my next edition: %s', async (visibility, isShown) => {
  const { rita, marta } = await aConnectedPair({ visibility });

  const next = await theNextEdition(rita, marta);

  expect((await contactsOf(rita))[0].sharedEditionIds.includes(next.id)).toBe(isShown);
});

test("a contact's editions that I have not joined stay unknown to me", async () => {
  const { edition, rita, marta } = await aConnectedPair();

  await theNextEdition(marta);

  expect((await contactsOf(rita))[0].sharedEditionIds).toEqual([edition.id]);
});

test('my phone is told when a contact joins an edition', async () => {
  const { rita, marta } = await aConnectedPair();
  const next = await theNextEdition(rita);
  const { changes } = await aListener(rita);

  await join(marta, next);

  await expect.poll(() => changes).toContain('contacts');
});

describe("a contact's e-mail address", () => {
  test('is withheld even when I share mine', async () => {
    const { rita, marta } = await aConnectedPair();

    await edit(rita, marta, { shareEmail: true });

    expect((await contactsOf(rita))[0].email).toBeNull();
  });

  test('is shown once they share it', async () => {
    const { rita, marta } = await aConnectedPair();

    await edit(marta, rita, { shareEmail: true });

    expect((await contactsOf(rita))[0].email).toBe(marta.email);
  });

  test('is withheld again once they stop', async () => {
    const { rita, marta } = await aConnectedPair();
    await edit(marta, rita, { shareEmail: true });

    await edit(marta, rita, { shareEmail: false });

    expect((await contactsOf(rita))[0].email).toBeNull();
  });
});

describe('removing a contact', () => {
  async function aNoteOnSomeoneWhoLeft() {
    const pair = await aConnectedPair();
    await edit(pair.rita, pair.marta, { note: 'Send a quote' });
    await edit(pair.marta, pair.rita, { shareEmail: true });
    await pair.marta.delete(`/contacts/${pair.rita.id}`).expect(204);
    return pair;
  }

  test('ends it for both', async () => {
    const { rita, marta } = await aConnectedPair();

    await rita.delete(`/contacts/${marta.id}`);

    expect([await contactsOf(rita), await contactsOf(marta)]).toEqual([[], []]);
  });

  test('leaves the other person their note, with only a name and the edition', async () => {
    const { edition, rita, marta } = await aNoteOnSomeoneWhoLeft();
    await marta.patch('/me').send({ name: 'A New Name' });

    expect(await contactsOf(rita)).toMatchObject([
      {
        person: { name: 'Marta Oliveira', company: '' },
        editionMet: { id: edition.id },
        note: 'Send a quote',
        email: null,
        ended: true,
      },
    ]);
  });

  test('lets the author remove what was left', async () => {
    const { rita, marta } = await aNoteOnSomeoneWhoLeft();

    await rita.delete(`/contacts/${marta.id}`);

    expect(await contactsOf(rita)).toEqual([]);
  });

  test('and connecting again brings back the same note and thread', async () => {
    const { edition, rita, marta, threadId } = await aNoteOnSomeoneWhoLeft();

    await connect(marta, rita, edition);

    expect(await contactsOf(rita)).toMatchObject([
      { note: 'Send a quote', threadId, ended: false },
    ]);
  });
});
