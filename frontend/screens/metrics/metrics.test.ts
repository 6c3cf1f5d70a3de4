import { screen } from '@testing-library/react-native';
import { expectText, holdUpCode, tap } from '@wellmet/test/app/actions';
import { aDoorPhone } from '@wellmet/test/app/door';
import {
  aBadgeHolder,
  aScan,
  attendeesOf,
  badgeOf,
  invite,
  sendScans,
} from '@wellmet/test/builders/door';
import { anEdition } from '@wellmet/test/builders/editions';

async function openMetricsAfterArrivals(...instants: string[]) {
  const edition = await anEdition();
  for (const at of instants) {
    await sendScans(edition, aScan({}, { attendeeId: (await invite(edition)).id, at }));
  }
  await aDoorPhone(edition);
  await tap('Metrics');
}

test('after scanning 7 of 14, the door, the badges, the list and the metrics agree', async () => {
  const edition = await anEdition();
  const people = await Promise.all(
    Array.from({ length: 13 }, (_, index) => aBadgeHolder(edition, { name: `Guest ${index}` })),
  );
  await aDoorPhone(edition);
  await tap('Metrics', 'Check-in');

  for (const { badgeToken, name } of people.slice(0, 7)) {
    await holdUpCode(badgeToken);
    await expectText(name);
  }

  await expectText('7 of 14 checked in');
  await expectText('All scans synced');
  const badges = await Promise.all(people.map((person) => badgeOf(person, edition)));
  expect(badges.filter(({ checkedInAt }) => checkedInAt)).toHaveLength(7);
  expect(await attendeesOf(edition, { filter: 'checked-in' })).toHaveLength(7);
  await tap('Metrics');
  for (const text of ['7', 'checked in of 14 registered']) await expectText(text);
});

test('the chart shows the chosen day, and says its figures', async () => {
  await openMetricsAfterArrivals(
    '2024-01-09T09:10:00Z',
    '2024-01-10T00:30:00Z',
    '2024-01-10T14:00:00Z',
  );

  await tap('Tuesday 9 January');

  expect(screen.getByRole('img', { name: '09:00, 1. 00:00, 1.' })).toBeOnTheScreen();
});

test('the list of hours includes the quiet ones in between', async () => {
  await openMetricsAfterArrivals('2024-01-09T20:10:00Z', '2024-01-10T02:10:00Z');

  await tap('Show as a list');

  const hours = screen.getAllByText(/:00–/).map(({ props }) => props.children.slice(0, 2));
  expect(hours).toEqual(['20', '21', '22', '23', '00', '01', '02']);
});
