import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import {
  aConnectedPair,
  aMatchedPair,
  ask,
  askInPerson,
  contactsOf,
  requestsOf,
} from '@wellmet/test/builders/networking';
import { describe, expect, test } from 'vitest';

const SHOWN = {
  nothing: undefined,
  name: {
    id: expect.any(String),
    name: 'Marta Oliveira',
    title: '',
    company: '',
    bio: '',
    photoUrl: null,
    nameOnly: true,
  },
  profile: {
    id: expect.any(String),
    name: 'Marta Oliveira',
    title: 'Head of Supply',
    company: 'Verde Foods',
    bio: 'Fresh produce',
    photoUrl: null,
    nameOnly: false,
  },
};

const firstPersonAt = async (viewer, path) => (await viewer.get(path)).body.items[0]?.person;
const inSuggestions = ({ rita, edition }) => firstPersonAt(rita, `${edition.path}/suggestions`);
const inSearch = ({ rita, edition }) => firstPersonAt(rita, `${edition.path}/people?q=marta`);
const inContacts = async ({ rita }) => (await contactsOf(rita))[0].person;

async function byId({ rita, marta, edition }) {
  return (await rita.get(`${edition.path}/people/${marta.id}`)).body.person;
}

async function fromAnotherEdition({ marta }) {
  const edition = await anEdition();
  return byId({ rita: await anAttendee(edition), marta, edition });
}

async function inHerRequest({ rita, marta, edition }) {
  await ask(marta, rita, edition).expect(200);
  return (await requestsOf(rita))[0].person;
}

async function onScanningHerCode({ rita, marta, edition }) {
  return (await askInPerson(rita, marta, edition).expect(200)).body.request?.person;
}

async function inSentRequests({ rita, marta, edition }) {
  await askInPerson(rita, marta, edition).expect(200);
  return (await requestsOf(rita))[0]?.person;
}

// The last three columns are what is shown of someone who chose Public, Contacts only and Nobody.
describe.each([
  ['a stranger', aMatchedPair, fromAnotherEdition, 'nothing', 'nothing', 'nothing'],
  ['a fellow member, in suggestions', aMatchedPair, inSuggestions, 'profile', 'nothing', 'nothing'],
  ['a fellow member, in search', aMatchedPair, inSearch, 'profile', 'nothing', 'nothing'],
  ['a fellow member, by id', aMatchedPair, byId, 'profile', 'nothing', 'nothing'],
  ['a contact, in Contacts', aConnectedPair, inContacts, 'profile', 'profile', 'name'],
  ['a contact, in suggestions', aConnectedPair, inSuggestions, 'profile', 'profile', 'nothing'],
  ['a contact, in search', aConnectedPair, inSearch, 'profile', 'profile', 'nothing'],
  ['a contact, by id', aConnectedPair, byId, 'profile', 'profile', 'nothing'],
  ['the receiver of her request', aMatchedPair, inHerRequest, 'profile', 'name', 'name'],
  ['the scanner of her code', aMatchedPair, onScanningHerCode, 'profile', 'nothing', 'nothing'],
  ['the sender of a request', aMatchedPair, inSentRequests, 'profile', 'nothing', 'nothing'],
])('%s', (_viewer, aPair, look, ifPublic, ifContacts, ifNobody) => {
  test.each([
    [ifPublic, 'public'],
    [ifContacts, 'contacts'],
    [ifNobody, 'nobody'],
  ])('sees %s of someone who chose %s', async (shown, visibility) => {
    const pair = await aPair({ visibility, bio: 'Fresh produce' });

    expect(await look(pair)).toEqual(SHOWN[shown]);
  });
});

test('someone who may not be seen answers like someone who does not exist', async () => {
  const { edition, rita, marta } = await aMatchedPair({ visibility: 'nobody' });

  const unseen = await rita.get(`${edition.path}/people/${marta.id}`);
  const absent = await rita.get(`${edition.path}/people/${edition.id}`);

  expect([unseen.status, unseen.body]).toEqual([404, absent.body]);
});
