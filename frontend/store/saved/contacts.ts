import type { Contact } from '@wellmet/contract/contacts';
import type { List } from '@wellmet/contract/fields';
import { contactsApi } from '../api/contacts';
import { setBlocked } from '../writes/blocks';
import { acceptRequest, connectByCode, sendRequest } from '../writes/connections';
import { annotateContact, removeContact, setEmailShared } from '../writes/contacts';
import { after, savedCopy } from './copy';
import { withoutPerson, withPerson } from './lists';

export const savedContacts = savedCopy<List<Contact>>({
  name: 'contacts',
  endpoint: contactsApi.endpoints.contacts,
  scope: 'account',
  syncedAs: 'contacts',
  storage: 'large',
  // Headings carry an edition's name, and joining one can make a contact "Here too".
  refreshOn: ['contacts', 'editions'],
  updates: [
    after(sendRequest, (contacts, { result }) => withPerson(contacts, result.contact)),
    after(connectByCode, (contacts, { result }) => withPerson(contacts, result.contact)),
    after(acceptRequest, (contacts, { result }) => withPerson(contacts, result.contact)),
    after(annotateContact, (contacts, { result }) => withPerson(contacts, result)),
    after(setEmailShared, (contacts, { result }) => withPerson(contacts, result)),
    after(removeContact, (contacts, { input }) => withoutPerson(contacts, input.person)),
    after(setBlocked, (contacts, { input }) => withoutPerson(contacts, input.person)),
  ],
});
