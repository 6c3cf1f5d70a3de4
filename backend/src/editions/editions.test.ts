import { randomUUID } from 'node:crypto';
import { aUser } from '@wellmet/test/builders/accounts';
import { anAttendee, anEdition, EDITION_DETAILS, join } from '@wellmet/test/builders/editions';
import { describe, expect, test } from 'vitest';

const editionsOf = async (user) => (await user.get('/editions')).body.items;
const joinBy = (user, inviteCode) => user.post('/editions/join').send({ inviteCode });

describe('creating an edition', () => {
  test('makes its creator the organizer', async () => {
    const { organizer } = await anEdition();

    expect(await editionsOf(organizer)).toMatchObject([{ ...EDITION_DETAILS, role: 'organizer' }]);
  });

  test('gives an invite code without look-alikes', async () => {
    expect((await anEdition()).inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  });

  test('twice with one id makes one edition', async () => {
    const organizer = await aUser();
    const id = randomUUID();

    await anEdition({ organizer, id });
    await anEdition({ organizer, id });

    expect(await editionsOf(organizer)).toHaveLength(1);
  });

  test('keeps a comma inside a topic', async () => {
    expect((await anEdition({ topics: ['Oil, gas'] })).topics).toEqual(['Oil, gas']);
  });

  test.each([
    ['endDate', { endDate: '2027-03-08' }],
    ['startDate', { startDate: '2027-02-30' }],
    ['timezone', { timezone: 'Mars/Olympus' }],
    ['timezone', { timezone: '+02:00' }],
    ['topics', { topics: ['Pricing', 'PRICING'] }],
    ['topics', { topics: Array.from({ length: 101 }, (_, index) => `Topic ${index}`) }],
  ])('names a bad %s', async (field, change) => {
    const user = await aUser();

    const { body } = await user.post('/editions').send({ ...EDITION_DETAILS, ...change });

    expect(body.error).toEqual({ code: 'invalid-input', message: expect.stringContaining(field) });
  });
});

describe('an invite code', () => {
  test('is accepted in any case, with spaces', async () => {
    const edition = await anEdition();
    const typed = ` ${edition.inviteCode.slice(0, 3)} ${edition.inviteCode.slice(3)}`.toLowerCase();

    expect((await joinBy(await aUser(), typed)).body.id).toBe(edition.id);
  });

  test('that is wrong gives "Code not found"', async () => {
    expect((await joinBy(await aUser(), '000000')).body.error.message).toBe('Code not found');
  });

  test('cannot be guessed at for long', async () => {
    const edition = await anEdition();
    const guesser = await aUser();
    await Promise.all(Array.from({ length: 10 }, () => joinBy(guesser, '000000')));

    expect((await joinBy(guesser, edition.inviteCode)).status).toBe(429);
  });

  test('is not sent to attendees', async () => {
    const [edition] = await editionsOf(await anAttendee(await anEdition()));

    expect(edition).not.toHaveProperty('inviteCode');
  });

  test('shows who organizes the event before joining', async () => {
    const { inviteCode } = await anEdition();

    const { body } = await (await aUser()).post('/editions/preview').send({ inviteCode });

    expect(body.organizers).toEqual([{ name: 'Olga Organizer', company: '' }]);
  });

  test('used by an organizer leaves them an organizer', async () => {
    const edition = await anEdition();

    await join(edition.organizer, edition);

    expect(await editionsOf(edition.organizer)).toMatchObject([{ role: 'organizer' }]);
  });
});

describe('leaving', () => {
  test('takes the edition off the list', async () => {
    const edition = await anEdition();
    const attendee = await anAttendee(edition);

    await attendee.delete(`${edition.path}/membership`);

    expect(await editionsOf(attendee)).toEqual([]);
  });

  test('is refused to the last organizer', async () => {
    const { organizer, path } = await anEdition();

    expect((await organizer.delete(`${path}/membership`)).body.error.code).toBe('last-organizer');
  });
});
