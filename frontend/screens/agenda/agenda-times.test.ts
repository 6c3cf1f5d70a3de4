import { screen } from '@testing-library/react-native';
import { control, expectText } from '@wellmet/test/app/actions';
import { setClock, startEachTestInJanuary } from '@wellmet/test/app/clock';
import { during, openAgenda } from '@wellmet/test/app/programme';
import { anEdition } from '@wellmet/test/builders/editions';
import { aSession } from '@wellmet/test/builders/programme';

startEachTestInJanuary();

test('with the clock in winter, a 09:00 session in Vienna in summer shows 09:00', async () => {
  setClock('2027-01-15T12:00:00Z');
  const edition = await anEdition({
    timezone: 'Europe/Vienna',
    startDate: '2027-07-06',
    endDate: '2027-07-06',
  });
  await aSession(edition, { startsAt: '2027-07-06T07:00:00Z', endsAt: '2027-07-06T07:45:00Z' });

  await openAgenda(edition);

  await expectText('09:00');
});

test('a session from 23:30 to 00:30 on the last day appears once', async () => {
  const edition = await anEdition();
  await aSession(edition, {
    title: 'Party',
    startsAt: '2027-03-11T23:30:00Z',
    endsAt: '2027-03-12T00:30:00Z',
  });

  await openAgenda(edition);

  expect(await screen.findAllByText('Party')).toHaveLength(1);
  expect(screen.getByRole('button', { name: /day \d+ March$/ })).toHaveTextContent('Thu 11');
});

test('during the event, the agenda opens on today', async () => {
  setClock('2027-03-10T12:00:00Z');
  const edition = await anEdition();
  for (const day of ['09', '10', '11']) await aSession(edition, during('10:00', '11:00', day));

  await openAgenda(edition);

  expect(await control('Wednesday 10 March')).toBeSelected();
});

test('the agenda opens at Now, however much of the day is over', async () => {
  setClock('2027-03-09T15:30:00Z');
  const edition = await anEdition();
  const { roomId } = await aSession(edition, { title: 'Running', ...during('15:00', '16:00') });
  for (let count = 0; count < 40; count += 1) await aSession(edition, { roomId });

  await openAgenda(edition);

  await expectText('Now · Lisbon time');
  await expectText('Running');
});

test('at 03:00, Now is still on the previous day’s chip', async () => {
  setClock('2027-03-10T03:00:00Z');
  const edition = await anEdition();
  await aSession(edition, during('02:30', '03:30', '10'));
  await aSession(edition, during('10:00', '11:00', '10'));

  await openAgenda(edition);

  expect(await control('Tuesday 9 March')).toBeSelected();
  await expectText('Now · Lisbon time');
});
