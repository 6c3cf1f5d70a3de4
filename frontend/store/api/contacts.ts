import type { Contact, ContactChanges } from '@wellmet/contract/contacts';
import type { List } from '@wellmet/contract/fields';
import type { PersonItem } from '@wellmet/contract/people';
import { api, copyEndpoint } from './base';

export const contactsApi = api.injectEndpoints({
  endpoints: (build) => ({
    contacts: copyEndpoint<List<Contact>>(build, () => '/contacts'),
    editContact: build.mutation<Contact, PersonItem & { changes: ContactChanges }>({
      query: ({ person, changes }) => ({
        method: 'PATCH',
        path: `/contacts/${person.id}`,
        body: changes,
      }),
    }),
    removeContact: build.mutation<null, PersonItem>({
      query: ({ person }) => ({ method: 'DELETE', path: `/contacts/${person.id}` }),
    }),
  }),
});
