import { formatDateRange } from './dates';

test.each([
  ['2027-03-09', '2027-03-09', '9 Mar 2027'],
  ['2027-03-09', '2027-03-11', '9–11 Mar 2027'],
  ['2027-03-30', '2027-04-01', '30 Mar – 1 Apr 2027'],
  ['2026-12-30', '2027-01-02', '30 Dec 2026 – 2 Jan 2027'],
])('%s to %s reads "%s"', (startDate, endDate, text) => {
  expect(formatDateRange({ startDate, endDate })).toBe(text);
});
