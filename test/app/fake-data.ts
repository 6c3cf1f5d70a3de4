import { randomUUID } from 'node:crypto';
import type { Contact } from '@wellmet/contract/contacts';
import type { Edition } from '@wellmet/contract/editions';
import type { Person } from '@wellmet/contract/people';
import type { FakeData } from '@wellmet/dev/fake-api/routes';
import { EDITION_DETAILS } from '../builders/editions.ts';

export function aFakePerson(traits: Partial<Person> = {}): Person {
  const blank = { title: '', company: '', bio: '', photoUrl: null, nameOnly: false };
  return { id: randomUUID(), name: 'Marta Oliveira', ...blank, ...traits };
}

export function aFakeEdition(traits: Partial<Edition> = {}): Edition {
  return {
    ...EDITION_DETAILS,
    id: randomUUID(),
    topics: ['Customs', 'Logistics', 'Pricing'],
    organizers: [{ name: 'Olga Organizer', company: '' }],
    mapImageUrl: null,
    createdBy: null,
    role: 'attendee',
    ...traits,
  };
}

export function aFakeContact(traits: Partial<Contact> = {}): Contact {
  return {
    person: aFakePerson(),
    editionMet: aFakeEdition(),
    reasons: [],
    requestNote: '',
    requestedByMe: true,
    connectedAt: '2027-03-09T10:00:00.000Z',
    threadId: randomUUID(),
    note: '',
    followUp: false,
    shareEmail: false,
    email: null,
    sharedEditionIds: [],
    ended: false,
    ...traits,
  };
}

/** Rita offers Logistics at Freight Forum, where Marta seeks it. */
export function someFakeData(): FakeData {
  return {
    me: {
      ...aFakePerson({ name: 'Rita Duarte' }),
      email: 'rita@example.com',
      visibility: 'public',
      connectCode: 'ritas-code',
      createdAt: '2027-01-01T00:00:00.000Z',
    },
    editions: [aFakeEdition()],
    interests: [{ topic: 'Logistics', side: 'offer' }],
    members: [{ person: aFakePerson(), interests: [{ topic: 'Logistics', side: 'seek' }] }],
    requests: [],
    contacts: [],
  };
}
