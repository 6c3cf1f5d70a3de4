import { createSelector } from '@reduxjs/toolkit';
import type { ConnectionRequest } from '@wellmet/contract/connections';
import type { Contact } from '@wellmet/contract/contacts';
import { savedContacts } from '../saved/contacts';
import type { RootState } from '../types';
import { acceptRequest } from '../writes/connections';
import { annotateContact } from '../writes/contacts';
import { groupByEditionMet } from './contact-groups';

/** What a request becomes while its acceptance is on the way. The thread comes with the answer. */
function asContact(
  { person, edition, reasons, note }: ConnectionRequest,
  former?: Contact,
): Contact {
  return {
    person,
    editionMet: edition,
    reasons,
    requestNote: note,
    requestedByMe: false,
    connectedAt: null,
    threadId: null,
    note: former?.note ?? '',
    followUp: former?.followUp ?? false,
    shareEmail: false,
    email: null,
    sharedEditionIds: [],
    ended: false,
  };
}

/** The saved contacts by person id, with unsent acceptances, notes and flags laid over them. */
const selectContactsById = createSelector(
  (state: RootState) => savedContacts.select(state),
  acceptRequest.selectWaiting,
  annotateContact.selectWaiting,
  (saved, accepted, annotations): Map<string, Contact> => {
    const byId = new Map(saved?.items.map((contact) => [contact.person.id, contact]));
    for (const request of accepted) {
      const known = byId.get(request.person.id);
      if (!known || known.ended) byId.set(request.person.id, asContact(request, known));
    }
    for (const { person, changes } of annotations) {
      const contact = byId.get(person.id);
      if (contact) byId.set(person.id, { ...contact, ...changes });
    }
    return byId;
  },
);

export function selectContact(state: RootState, personId: string): Contact | undefined {
  return selectContactsById(state).get(personId);
}

export const selectContactGroups = createSelector(selectContactsById, (byId) =>
  groupByEditionMet([...byId.values()]),
);
