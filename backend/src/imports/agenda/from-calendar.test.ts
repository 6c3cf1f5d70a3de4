import { agendaFrom, lines, refusalOf } from '@wellmet/test/builders/imports';
import { expect, test } from 'vitest';

const anEvent = (...properties) => lines('BEGIN:VEVENT', ...properties, 'END:VEVENT');
const aCalendar = (...parts) => lines('BEGIN:VCALENDAR', ...parts, 'END:VCALENDAR');

const TALK = ['SUMMARY:Talk', 'DURATION:PT1H'];
const AT_NOON = 'DTSTART:20270309T120000Z';
const OUTLOOK_ZONE = lines(
  'BEGIN:VTIMEZONE',
  'TZID:Eastern Standard Time',
  'BEGIN:STANDARD',
  'DTSTART:20000101T000000',
  'TZOFFSETFROM:-0400',
  'TZOFFSETTO:-0500',
  'END:STANDARD',
  'END:VTIMEZONE',
);

test('an event becomes a session', async () => {
  const event = anEvent(
    'SUMMARY:Ports\\, rail an\n d road',
    AT_NOON,
    'DTEND:20270309T124500Z',
    'LOCATION:Room Tejo',
    'CATEGORIES:Operations,English',
    'DESCRIPTION:First\\nSecond',
  );

  expect((await agendaFrom(aCalendar(event))).sessions).toMatchObject([
    {
      title: 'Ports, rail and road',
      startsAt: '2027-03-09T12:00:00.000Z',
      endsAt: '2027-03-09T12:45:00.000Z',
      room: 'Room Tejo',
      track: 'Operations',
      description: 'First\nSecond',
    },
  ]);
});

test.each([
  ['no zone', 'DTSTART:20270309T130000'],
  ['a zone that the file defines', 'DTSTART;TZID=Eastern Standard Time:20270309T070000'],
  ['a zone that the file only names', 'DTSTART;TZID=Asia/Tokyo:20270309T210000'],
])('a start with %s is the right instant', async (_, start) => {
  const { sessions } = await agendaFrom(aCalendar(OUTLOOK_ZONE, anEvent(...TALK, start)));

  expect(sessions[0].startsAt).toBe('2027-03-09T12:00:00.000Z');
});

test.each([
  ['no title', [AT_NOON, 'DURATION:PT1H']],
  ['no end', [AT_NOON, 'SUMMARY:Talk']],
  ['no start', TALK],
  ['all-day', [...TALK, 'DTSTART;VALUE=DATE:20270309']],
  ['cancelled', [...TALK, AT_NOON, 'STATUS:CANCELLED']],
  ['repeating', [...TALK, AT_NOON, 'RRULE:FREQ=DAILY']],
  ['“Atlantis”, is not known', [...TALK, 'DTSTART;TZID=Atlantis:20270309T120000']],
  ['DTSTART cannot be read', [...TALK, 'DTSTART:soon']],
])('an event is skipped with its reason: %s', async (reason, properties) => {
  const { skipped } = await agendaFrom(
    aCalendar(anEvent(...TALK, AT_NOON), anEvent(...properties)),
  );

  expect(skipped).toMatchObject([{ row: 2, reason: expect.stringContaining(reason) }]);
});

test('spaces at the ends of lines change nothing', async () => {
  const { sessions } = await agendaFrom(
    aCalendar(anEvent(...TALK, AT_NOON)).replaceAll('\n', ' \n'),
  );

  expect(sessions).toMatchObject([{ title: 'Talk', startsAt: '2027-03-09T12:00:00.000Z' }]);
});

test('every calendar in a file is read', async () => {
  const calendar = aCalendar(anEvent(...TALK, AT_NOON));

  expect((await agendaFrom(lines(calendar, calendar.replace('Talk', 'Panel')))).added).toBe(2);
});

test('a calendar that is cut short is refused', async () => {
  const file = lines('BEGIN:VCALENDAR', anEvent(...TALK, AT_NOON));

  expect(await refusalOf('agenda', file)).toMatch(/^400 That calendar is damaged/);
});
