import { expect, test } from 'vitest';
import { overlaps } from './agenda.ts';

const span = (start, end) => ({
  startsAt: `2027-03-09T${start}:00.000Z`,
  endsAt: `2027-03-09T${end}:00.000Z`,
});

test('of 10:00–11:00, 10:30–11:00 and 11:00–12:00, only the first two clash', () => {
  const [first, second, third] = [
    span('10:00', '11:00'),
    span('10:30', '11:00'),
    span('11:00', '12:00'),
  ];

  expect([overlaps(first, second), overlaps(first, third), overlaps(second, third)]).toEqual([
    true,
    false,
    false,
  ]);
});

test('a session inside another clashes with it, whichever is asked first', () => {
  const [long, short] = [span('09:00', '17:00'), span('12:00', '12:30')];

  expect([overlaps(long, short), overlaps(short, long)]).toEqual([true, true]);
});
