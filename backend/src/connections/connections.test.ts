import { anAttendee, anEdition, join } from '@wellmet/test/builders/editions';
import {
  aMatchedPair,
  ask,
  askInPerson,
  contactsOf,
  requestsOf,
} from '@wellmet/test/builders/networking';
import { aListener } from '@wellmet/test/server/sockets';
import { describe, expect, test } from 'vitest';

async function aRequest(note) {
  const pair = await aMatchedPair();
  const { body } = await ask(pair.rita, pair.marta, pair.edition, note).expect(200);
  return { ...pair, id: body.id };
}

describe('a request', () => {
  test("carries its note, and the reasons from the receiver's side", async () => {
    const { marta } = await aRequest('Coffee?');

    expect(await requestsOf(marta)).toMatchObject([
      { direction: 'incoming', note: 'Coffee?', reasons: [{ mySide: 'seek', theirSide: 'offer' }] },
    ]);
  });

  test('is told to its receiver over the socket', async () => {
    const { edition, rita, marta } = await aMatchedPair();
    const { changes } = await aListener(marta);

    await ask(rita, marta, edition);

    await expect.poll(() => changes).toContain('requests');
  });

  test('repeated changes nothing', async () => {
    const { edition, rita, marta } = await aRequest('First');

    await ask(rita, marta, edition, 'Second');

    expect(await requestsOf(marta)).toMatchObject([{ note: 'First' }]);
  });

  test('cannot be accepted by its sender', async () => {
    const { rita, id } = await aRequest();

    expect((await rita.post(`/connections/${id}/accept`)).status).toBe(404);
  });

  test('cannot be sent by id to someone who is not visible', async () => {
    const { edition, rita, marta } = await aMatchedPair({ visibility: 'contacts' });

    expect((await ask(rita, marta, edition)).status).toBe(404);
  });

  test('cannot be sent to oneself', async () => {
    const { edition, rita } = await aMatchedPair();

    expect((await askInPerson(rita, rita, edition)).status).toBe(400);
  });

  test('cannot be sent with a connect code that was reset', async () => {
    const { edition, rita, marta } = await aMatchedPair();

    await marta.post('/me/connect-code');

    expect((await askInPerson(rita, marta, edition)).status).toBe(404);
  });

  test('crossed at the same instant makes one contact', async () => {
    const { edition, rita, marta } = await aMatchedPair();

    await Promise.all([ask(rita, marta, edition), ask(marta, rita, edition)]);

    expect(await contactsOf(rita)).toMatchObject([{ person: { id: marta.id } }]);
  });

  test('is refused after fifty unanswered ones in a day', async () => {
    const edition = await anEdition();
    const others = await Promise.all(Array.from({ length: 52 }, () => anAttendee(edition)));

    const answers = await Promise.all(others.map((to) => ask(edition.organizer, to, edition)));

    expect(answers.filter(({ status }) => status === 429)).toHaveLength(2);
  });
});

describe('a decline', () => {
  async function aDeclinedRequest() {
    const request = await aRequest();
    const before = await requestsOf(request.rita);
    await request.marta.post(`/connections/${request.id}/decline`).expect(204);
    return { ...request, before };
  }

  test("takes the request off the receiver's list", async () => {
    const { marta } = await aDeclinedRequest();

    expect(await requestsOf(marta)).toEqual([]);
  });

  test('changes nothing that the sender sees', async () => {
    const { rita, before } = await aDeclinedRequest();

    expect(await requestsOf(rita)).toEqual(before);
  });

  test('still looks pending when the sender asks again at a later edition', async () => {
    const { rita, marta, id } = await aDeclinedRequest();
    const later = await anEdition();
    await join(rita, later);
    await join(marta, later);

    expect((await ask(rita, marta, later)).body).toMatchObject({ id, status: 'pending' });
  });

  test('lets the decliner connect after all', async () => {
    const { edition, rita, marta } = await aDeclinedRequest();

    expect((await ask(marta, rita, edition)).body.status).toBe('accepted');
  });
});
