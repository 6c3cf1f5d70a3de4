import { aUser } from '@wellmet/test/builders/accounts';
import { anEdition } from '@wellmet/test/builders/editions';
import { aConnectedPair, contactsOf } from '@wellmet/test/builders/networking';
import { agendaOf, aMap, aSession, upload } from '@wellmet/test/builders/programme';
import { sql } from '@wellmet/test/server/setup';
import { describe, expect, test } from 'vitest';

const change = ({ organizer, path }, changes) => organizer.patch(path).send(changes);

test('renaming an edition renames it in the contacts who met there', async () => {
  const { edition, rita } = await aConnectedPair();

  await change(edition, { name: 'Freight Week' });

  expect((await contactsOf(rita))[0].editionMet.name).toBe('Freight Week');
});

test.each([{ startDate: '2027-03-12' }, { timezone: 'Mars/Olympus' }, { name: '' }])(
  'the change %j is refused',
  async (changes) => {
    expect((await change(await anEdition(), changes)).status).toBe(400);
  },
);

describe('correcting the zone', () => {
  test('keeps a 10:00 session at 10:00', async () => {
    const edition = await anEdition({ timezone: 'Europe/Lisbon' });
    await aSession(edition, { startsAt: '2027-03-09T10:00:00Z', endsAt: '2027-03-09T11:00:00Z' });

    await change(edition, { timezone: 'America/Los_Angeles' });

    expect((await agendaOf(edition)).sessions).toMatchObject([
      { startsAt: '2027-03-09T18:00:00.000Z', endsAt: '2027-03-09T19:00:00.000Z' },
    ]);
  });

  test('keeps the clock time of an edit that was entered before it and sent after', async () => {
    const edition = await anEdition({ timezone: 'Europe/Lisbon' });
    const session = await aSession(edition);
    await change(edition, { timezone: 'America/Los_Angeles' });

    const { body } = await edition.organizer
      .patch(`${edition.path}/sessions/${session.id}?enteredInZone=Europe/Lisbon`)
      .send({ endsAt: '2027-03-09T12:00:00Z' });

    expect(body).toMatchObject({
      startsAt: '2027-03-09T18:00:00.000Z',
      endsAt: '2027-03-09T20:00:00.000Z',
    });
  });

  test('keeps the length of a session whose clock times no longer make sense', async () => {
    const edition = await anEdition({ timezone: 'Europe/Berlin' });
    // From 02:45 to 02:15, across the hour at which Berlin's clocks go back.
    await aSession(edition, { startsAt: '2027-10-31T00:45:00Z', endsAt: '2027-10-31T01:15:00Z' });

    await change(edition, { timezone: 'UTC' });

    expect((await agendaOf(edition)).sessions).toMatchObject([
      { startsAt: '2027-10-31T02:45:00.000Z', endsAt: '2027-10-31T03:15:00.000Z' },
    ]);
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'to %s moves no date',
    async (timezone) => {
      const edition = await anEdition({ startDate: '2027-03-09', endDate: '2027-03-11' });

      await change(edition, { timezone });

      expect((await edition.organizer.get('/editions')).body.items).toMatchObject([
        { timezone, startDate: '2027-03-09', endDate: '2027-03-11' },
      ]);
    },
  );
});

describe('after the invite code is replaced', () => {
  const joinWith = async (inviteCode) =>
    (await aUser()).post('/editions/join').send({ inviteCode });
  const replaceCode = ({ organizer, path }) => organizer.post(`${path}/invite-code`).expect(200);

  test('the old one is not found', async () => {
    const edition = await anEdition();

    await replaceCode(edition);

    expect((await joinWith(edition.inviteCode)).body.error.message).toBe('Code not found');
  });

  test('the new one lets people in', async () => {
    const edition = await anEdition();

    const { body } = await replaceCode(edition);

    expect((await joinWith(body.inviteCode)).body.id).toBe(edition.id);
  });
});

describe('the map', () => {
  test('comes with the agenda, with its size', async () => {
    const edition = await anEdition();

    const url = await aMap(edition);

    expect((await agendaOf(edition)).map).toEqual({ url, width: 4, height: 2 });
  });

  test.each([
    ['replaced', aMap],
    ['removed', ({ organizer, path }) => organizer.delete(`${path}/map`)],
  ])('is deleted when it is %s', async (_how, getRidOfIt) => {
    const edition = await anEdition();
    const url = await aMap(edition);

    await getRidOfIt(edition);

    expect((await edition.organizer.get(url)).status).toBe(404);
  });

  test('stays when its replacement is no image', async () => {
    const edition = await anEdition();
    const url = await aMap(edition);

    await upload(edition, 'map', Buffer.from('%PDF-1.7')).expect(400);

    expect((await agendaOf(edition)).map.url).toBe(url);
  });

  test('is not shown to another edition’s organizer', async () => {
    const url = await aMap(await anEdition());

    expect((await (await anEdition()).organizer.get(url)).status).toBe(404);
  });

  test('cannot be made another edition’s map', async () => {
    const imageId = (await aMap(await anEdition())).split('/').at(-1);
    const other = await anEdition();

    const taking = sql('UPDATE editions SET map_image_id = $2 WHERE id = $1', [other.id, imageId]);

    await expect(taking).rejects.toThrow('violates foreign key');
  });
});
