import { aFakeContact, aFakeEdition, aFakePerson } from '@wellmet/test/app/fake-data';
import { groupByEditionMet, listContactRows } from './contact-groups';

test('two editions with the same name stay two groups', () => {
  const contacts = [aFakeEdition(), aFakeEdition()].map((editionMet) =>
    aFakeContact({ editionMet }),
  );

  expect(groupByEditionMet(contacts)).toHaveLength(2);
});

test('the newest edition comes first', () => {
  const contacts = ['2025-03-01', '2027-03-01', '2026-03-01'].map((startDate) =>
    aFakeContact({ editionMet: aFakeEdition({ startDate }) }),
  );

  const dates = groupByEditionMet(contacts).map(({ edition }) => edition.startDate);

  expect(dates).toEqual(['2027-03-01', '2026-03-01', '2025-03-01']);
});

test('people go by name, an accented letter beside its plain one', () => {
  const editionMet = aFakeEdition();
  const contacts = ['Zoë', 'Élise', 'Femke', 'dirk'].map((name) =>
    aFakeContact({ person: aFakePerson({ name }), editionMet }),
  );

  const names = groupByEditionMet(contacts)[0].contacts.map(({ person }) => person.name);

  expect(names).toEqual(['dirk', 'Élise', 'Femke', 'Zoë']);
});

test.each(['lukasz', 'PLANNER', 'odra', 'krakow days', 'customs', 'evora', 'odra quote'])(
  'searching for "%s" finds the contact under their heading',
  (query) => {
    const wanted = aFakeContact({
      person: aFakePerson({ name: 'Łukasz Wrona', title: 'Rail planner', company: 'Odra Link' }),
      editionMet: aFakeEdition({ name: 'Kraków Days' }),
      reasons: [{ rule: 'shared', topic: 'Customs', mySide: 'seek', theirSide: 'seek' }],
      note: 'Quote for Évora',
    });

    const rows = listContactRows(groupByEditionMet([aFakeContact(), wanted]), query, () => true);

    expect(rows).toMatchObject([{ edition: wanted.editionMet, count: 1 }, { contact: wanted }]);
  },
);
