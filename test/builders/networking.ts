import type { ConnectionRequest } from '@wellmet/contract/connections';
import type { Contact } from '@wellmet/contract/contacts';
import type { PersonItem } from '@wellmet/contract/people';
import type { TestUser, UserTraits } from './accounts.ts';
import { anAttendee, anEdition, type TestEdition } from './editions.ts';

/** Rita offers Logistics and Marta seeks it. */
export async function aMatchedPair(martasTraits: UserTraits = {}) {
  const edition = await anEdition();
  const rita = await anAttendee(edition, { name: 'Rita Duarte', offers: ['Logistics'] });
  const marta = await anAttendee(edition, {
    name: 'Marta Oliveira',
    title: 'Head of Supply',
    company: 'Verde Foods',
    seeks: ['Logistics'],
    ...martasTraits,
  });
  return { edition, rita, marta };
}

/** A matched pair who are contacts, at Rita's request. */
export async function aConnectedPair(martasTraits: UserTraits = {}) {
  const pair = await aMatchedPair(martasTraits);
  const { threadId } = await connect(pair.rita, pair.marta, pair.edition);
  return { ...pair, threadId: threadId as string };
}

export function ask(from: TestUser, to: TestUser, edition: TestEdition, note?: string) {
  return from.post(`${edition.path}/connections`).send({ userId: to.id, note });
}

export function askInPerson(from: TestUser, to: TestUser, edition: TestEdition) {
  return from.post(`${edition.path}/connections`).send({ connectCode: to.connectCode });
}

/** Gives `from` as a contact of `to`. */
export async function connect(
  from: TestUser,
  to: TestUser,
  edition: TestEdition,
): Promise<Contact> {
  const { body } = await askInPerson(from, to, edition).expect(200);
  return (await to.post(`/connections/${body.id}/accept`).expect(200)).body.contact;
}

export const namesIn = (list: { items: PersonItem[] }) =>
  list.items.map(({ person }) => person.name);

export async function suggestedNames(viewer: TestUser, edition: TestEdition, filters = {}) {
  return namesIn((await viewer.get(`${edition.path}/suggestions`).query(filters).expect(200)).body);
}

export async function foundNames(viewer: TestUser, edition: TestEdition, q: string) {
  return namesIn((await viewer.get(`${edition.path}/people`).query({ q }).expect(200)).body);
}

export async function contactsOf(user: TestUser): Promise<Contact[]> {
  return (await user.get('/contacts').expect(200)).body.items;
}

export async function requestsOf(user: TestUser): Promise<ConnectionRequest[]> {
  return (await user.get('/connections').expect(200)).body.items;
}
