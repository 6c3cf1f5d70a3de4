import { screen } from '@testing-library/react-native';
import { control, expectNoText, expectText, pullToRefresh, tap, type } from '../app/actions.ts';
import { aPhoneOf } from '../app/phone.tsx';
import { aUser } from '../builders/accounts.ts';
import { aConnectedPair, aMatchedPair } from '../builders/networking.ts';

test('check 1: a new account sees the empty state of My events, and Join', async () => {
  await aPhoneOf(await aUser()).launch();

  await expectText('No events yet. Enter an invite code.');
  expect(await control('Join')).toBeOnTheScreen();
});

test('check 3: someone who seeks what I offer appears with that reason', async () => {
  const { edition, rita } = await aMatchedPair();

  await aPhoneOf(rita).open(edition);

  await expectText('Marta Oliveira');
  await expectText('You complement each other on Logistics');
});

test('check 4: "Why?" shows both interests and the name of the rule, and no number', async () => {
  const { edition, rita } = await aMatchedPair();
  await aPhoneOf(rita).open(edition);

  await tap('Why?');

  for (const text of ['You offer', 'Marta seeks', 'Complement rule']) await expectText(text);
  expect(screen.getAllByText('Logistics')).toHaveLength(2);
  expect([...screen.queryAllByText(/\d/), ...screen.queryAllByLabelText(/\d/)]).toHaveLength(0);
});

test('check 5: someone who chooses Nobody is absent from People and from search', async () => {
  const { edition, rita, marta } = await aMatchedPair();
  await aPhoneOf(rita).open(edition);
  await expectText('Marta Oliveira');

  await marta.patch('/me').send({ visibility: 'nobody' });

  await pullToRefresh();
  await expectNoText('Marta Oliveira');
  await type('Search name, role or company', 'Marta');
  await expectText('Nobody found for “Marta”');
});

test('check 11: a contact is listed under the edition where we met', async () => {
  const { rita } = await aConnectedPair();
  await aPhoneOf(rita).launch();

  await tap('Contacts');

  await expectText('Marta Oliveira');
  const lines = screen.getAllByText(/^(Freight Forum|Marta Oliveira)$/);
  expect(lines.map(({ props }) => props.children)).toEqual(['Freight Forum', 'Marta Oliveira']);
});
