import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { addDaysToDate, eventDayAt, instantAt, wallClockAt } from './time.ts';

describe.each(['America/New_York', 'Europe/Berlin', 'Pacific/Auckland'])(
  'on a phone in %s',
  (zone) => {
    beforeEach(() => void vi.stubEnv('TZ', zone));
    afterEach(() => void vi.unstubAllEnvs());

    const CLOCKS = [
      ['2027-03-14T01:30:00.000Z', 'Europe/Berlin', '2027-03-14', '02:30'],
      ['2027-03-28T06:30:00.000Z', 'America/New_York', '2027-03-28', '02:30'],
      ['2027-03-28T00:59:00.000Z', 'Europe/Berlin', '2027-03-28', '01:59'],
      ['2027-03-28T01:00:00.000Z', 'Europe/Berlin', '2027-03-28', '03:00'],
      ['2027-04-17T18:00:00.000Z', 'America/Los_Angeles', '2027-04-17', '11:00'],
      ['2027-01-01T18:15:00.000Z', 'Asia/Kathmandu', '2027-01-02', '00:00'],
      ['2027-07-01T12:00:00.000Z', 'Europe/Kyiv', '2027-07-01', '15:00'],
      ['2027-01-01T12:00:00.000Z', 'America/St_Johns', '2027-01-01', '08:30'],
    ];

    test.each(CLOCKS)('%s reads in %s as %s %s', (instant, eventZone, date, time) => {
      expect(wallClockAt(instant, eventZone)).toEqual({ date, time });
    });

    test.each(CLOCKS)('%s is the instant when %s shows %s %s', (instant, eventZone, date, time) => {
      expect(instantAt({ date, time }, eventZone)).toBe(instant);
    });

    test.each([
      ['2027-03-10T03:59:00Z', '2027-03-09'],
      ['2027-03-10T04:00:00Z', '2027-03-10'],
    ])('%s in Lisbon belongs to the event day %s', (instant, day) => {
      expect(eventDayAt(instant, 'Europe/Lisbon')).toBe(day);
    });

    test('a date moves by whole days across a clock change', () => {
      expect(addDaysToDate('2027-03-13', 20)).toBe('2027-04-02');
    });
  },
);
