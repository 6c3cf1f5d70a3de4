import { aWorkbook } from '@wellmet/dev/workbook';
import { anEdition } from '@wellmet/test/builders/editions';
import { agendaFrom, importAgenda, lines, refusalOf } from '@wellmet/test/builders/imports';
import { expect, test } from 'vitest';

/** 13:00 to 14:30 in Berlin. */
const AFTERNOON = { startsAt: '2027-03-09T12:00:00.000Z', endsAt: '2027-03-09T13:30:00.000Z' };

const aTalk = (date, time = '13:00–14:30') => lines('Title;Date;Time', `Talk;${date};${time}`);

test.each([
  '2027-03-09',
  '2027/3/9',
  '20270309',
  '09/03/2027',
  '03/09/2027',
  '9.3.27',
  '9-Mar-27',
  '9 March',
  'Tuesday, March 9th, 2027',
  'TUE 9 MAR 2027',
  'Tuesday',
  'Day 1',
  '46455',
  '2027-03-09T00:00:00',
])('the date %s is the event’s first day', async (date) => {
  expect((await agendaFrom(aTalk(date))).sessions).toMatchObject([AFTERNOON]);
});

test.each([
  '13:00-14:30',
  '13:00:00 — 14:30:00',
  '13.00 to 14.30',
  '13h-14h30',
  '1300-1430',
  '1:00 PM - 2:30 PM',
  '1–2:30 p.m.',
  '12:00–13:30 UTC',
])('the time %s is the early afternoon', async (time) => {
  expect((await agendaFrom(aTalk('2027-03-09', time))).sessions).toMatchObject([AFTERNOON]);
});

test.each([
  ['Date,Start,End', '2027-03-09,13:00,14:30'],
  ['Start Date,Start Time,End Date,End Time', '3/9/2027,1 pm,3/9/2027,2:30 pm'],
  ['Start date,End date', '09-03-2027 13:00,09-03-2027 14:30'],
  ['Start,End', '2027-03-09T07:00:00-05:00,2027-03-09T13:30:00.000Z'],
  ['Start,End', '46455.541667,0.604167'],
  ['Start,Duration', '２０２７-03-09 １３:00,90.0'],
  ['When', '2027-03-09 13:00-14:30'],
  ['Start,Duration', '9 March 2027 13:00,90'],
  ['Start,Duration', '2027-03-09 13:00,1:30'],
  ['Start,Duration', '2027-03-09 13:00,1h 30m'],
  ['Start,Duration', '2027-03-09 13:00,1.5 hours'],
])('the columns %s can hold %s', async (header, cells) => {
  const { sessions } = await agendaFrom(lines(`Title,${header}`, `Talk,${cells}`));

  expect(sessions).toMatchObject([AFTERNOON]);
});

test('a workbook’s dates and times are clock times in the event’s zone', async () => {
  const times = [{ serial: 46455 }, { serial: 0.541666666666 }, { serial: 0.604166666666 }];
  const workbook = aWorkbook({
    Agenda: [
      ['Title', 'Date', 'Start', 'End'],
      ['Talk', ...times],
    ],
  });

  expect((await agendaFrom(workbook)).sessions).toMatchObject([AFTERNOON]);
});

test('a range across noon with one “pm” starts in the morning', async () => {
  const { sessions } = await agendaFrom(aTalk('2027-03-09', '11:30–12:15 pm'));

  expect(sessions[0].startsAt).toBe('2027-03-09T10:30:00.000Z');
});

test('an evening session can end after midnight', async () => {
  const { sessions } = await agendaFrom(aTalk('2027-03-09', '22:00–01:00'));

  expect(sessions[0].endsAt).toBe('2027-03-10T00:00:00.000Z');
});

test('an event of one day needs no dates', async () => {
  const { sessions } = await agendaFrom(aTalk(''), { endDate: '2027-03-09' });

  expect(sessions).toMatchObject([AFTERNOON]);
});

test.each([
  ['2027-03-09', 'TBD', '“TBD” is not a time'],
  ['2027-03-09', '25:00–26:00', 'is not a time'],
  ['2027-03-09', '', 'no start time'],
  ['2027-03-09', '13:00', 'no end time'],
  ['2027-03-09', '13:00–13:00', 'zero length'],
  ['2027-03-09', '11:30–1:00', 'ends before it starts'],
  ['2027-02-30', '13:00–14:30', '“2027-02-30” is not a date'],
  ['', '13:00–14:30', 'no date'],
])('a row on %j at %j is skipped: %s', async (date, time, reason) => {
  const { skipped } = await agendaFrom(aTalk(date, time));

  expect(skipped).toEqual([{ row: 2, title: 'Talk', reason: expect.stringContaining(reason) }]);
});

test('an offset that reads as a range is skipped, not taken for an end', async () => {
  const file = lines('Title,Start,End', 'Talk,2027-03-09 18:00-05:00,2027-03-09 19:00-05:00');

  expect((await agendaFrom(file)).skipped[0].reason).toMatch(/two times, or one with an offset/);
});

test('a small bare duration, which may mean hours, is skipped', async () => {
  const { skipped } = await agendaFrom(lines('Title,Start,Duration', 'Talk,9 March 13:00,2'));

  expect(skipped[0].reason).toMatch(/could be hours or minutes/);
});

test('a date whose day and month the event does not settle is refused', async () => {
  expect(await refusalOf('agenda', aTalk('01/02/2027'))).toMatch(/^400 In row 2, “01\/02\/2027”/);
});

test('one date inside the event settles the order of the others', async () => {
  const { sessions } = await agendaFrom(lines(aTalk('03/09/2027'), 'Warm-up;03/08/2027;18-19h'));

  expect(sessions[0].startsAt).toBe('2027-03-08T17:00:00.000Z');
});

test('a session outside the event’s dates is pointed out', async () => {
  expect((await agendaFrom(aTalk('2026-03-09'))).warnings).toEqual([
    expect.stringContaining('outside the event’s dates'),
  ]);
});

test('a start at night, which may mean the afternoon, is pointed out', async () => {
  const { warnings } = await agendaFrom(aTalk('2027-03-10', '2:00–3:00'));

  expect(warnings).toEqual([expect.stringContaining('between midnight and 06:00')]);
});

test.each(['Ana Reis (Tejo, Lisbon); Bo Lind', 'Ana Reis (Tejo, Lisbon), Bo Lind'])(
  'the speakers %s are two people',
  async (speakers) => {
    const file = lines('Title,When,Speakers', `Talk,9 March 13:00–14:30,"${speakers}"`);

    expect((await agendaFrom(file)).sessions[0].speakers).toEqual([
      'Ana Reis (Tejo, Lisbon)',
      'Bo Lind',
    ]);
  },
);

const IN_DUTCH = lines('Onderwerp,Tijd', 'Talk,2027-03-09 13:00–14:30');

test('a sheet with no known title column is refused for that reason', async () => {
  expect(await refusalOf('agenda', IN_DUTCH)).toMatch(/^400 No column was found for the title/);
});

test('a preview that can correct the columns is given them to choose from', async () => {
  const { layout } = await importAgenda(await anEdition(), IN_DUTCH, {
    preview: true,
    columns: '{}',
  });

  expect(layout.headings).toMatchObject([
    { title: 'Onderwerp', example: 'Talk' },
    { title: 'Tijd' },
  ]);
});
