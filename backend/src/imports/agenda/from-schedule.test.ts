import { agendaFrom, refusalOf } from '@wellmet/test/builders/imports';
import { expect, test } from 'vitest';

const TALK = { id: 7, title: 'Talk', date: '2027-03-09T13:00:00+01:00', duration: '1:30' };

const aSchedule = (...events) =>
  JSON.stringify({ schedule: { conference: { days: [{ rooms: { Douro: events } }] } } });

test('an event becomes a session', async () => {
  const persons = [{ public_name: 'Ana Reis' }, { name: 'Bo Lind' }];
  const event = {
    ...TALK,
    persons,
    track: 'Ports',
    abstract: 'In short.',
    description: 'At length.',
  };

  expect((await agendaFrom(aSchedule(event))).sessions).toMatchObject([
    {
      title: 'Talk',
      startsAt: '2027-03-09T12:00:00.000Z',
      endsAt: '2027-03-09T13:30:00.000Z',
      room: 'Douro',
      track: 'Ports',
      speakers: ['Ana Reis', 'Bo Lind'],
      description: 'In short.\n\nAt length.',
    },
  ]);
});

test('a duration can count days', async () => {
  const { sessions } = await agendaFrom(aSchedule({ ...TALK, duration: '1:02:00' }));

  expect(sessions[0].endsAt).toBe('2027-03-10T14:00:00.000Z');
});

test.each([
  [{ duration: '00:00' }, 'zero length'],
  [{ duration: 'long' }, '“long” is not a duration'],
  [{ date: null }, 'no start time'],
  [{ date: '2027-03-09' }, 'is not a date with a time'],
  [{ title: { en: 'Talk' } }, 'Check the title'],
  [{ description: 'a\0b' }, 'Remove the NUL'],
])('an event with %j is skipped, and the rest imported', async (fault, reason) => {
  expect(await agendaFrom(aSchedule(TALK, { ...TALK, ...fault }))).toMatchObject({
    added: 1,
    skipped: [{ row: 2, reason: expect.stringContaining(reason) }],
  });
});

test('other JSON is refused', async () => {
  expect(await refusalOf('agenda', '{"talks":[]}')).toMatch(/^400 .*not a schedule\.json/);
});

test('JSON that is cut short is refused', async () => {
  expect(await refusalOf('agenda', aSchedule(TALK).slice(0, -3))).toMatch(/^400 .*not valid JSON/);
});
