import { screen } from '@testing-library/react-native';
import { expectNoText, expectText, tap } from '@wellmet/test/app/actions';
import { startEachTestInJanuary } from '@wellmet/test/app/clock';
import { openAgenda } from '@wellmet/test/app/programme';
import { anEdition } from '@wellmet/test/builders/editions';
import { aSponsor } from '@wellmet/test/builders/programme';
import { openURL } from 'expo-linking';

startEachTestInJanuary();

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

async function openSponsors(...sponsors) {
  const edition = await anEdition();
  for (const traits of sponsors) await aSponsor(edition, traits);
  await openAgenda(edition);
  await tap('Sponsors');
}

test('sponsors are grouped by tier, gold first', async () => {
  await openSponsors({ name: 'Adria', tier: 'bronze' }, { name: 'Verde', tier: 'gold' });

  const lines = await screen.findAllByText(/^(Gold|Silver|Bronze|Adria|Verde)$/);

  expect(lines.map(({ props }) => props.children)).toEqual(['Gold', 'Verde', 'Bronze', 'Adria']);
});

test('a sponsor’s link opens its website', async () => {
  await openSponsors({ name: 'Verde', url: 'https://verde.example' });

  await tap(/Verde/, 'Visit website');

  expect(openURL).toHaveBeenCalledWith('https://verde.example');
});

test('a sponsor without a link shows its description and no button', async () => {
  await openSponsors({ name: 'Verde', description: 'Fresh produce.' });

  await tap(/Verde/);

  await expectText('Fresh produce.');
  await expectNoText('Visit website');
});
