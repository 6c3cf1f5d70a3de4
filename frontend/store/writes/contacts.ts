import { t } from 'i18next';
import { contactsApi } from '../api/contacts';
import { queuedWrite } from '../outbox/write';

/** The private note and the Follow up flag, which show at once. */
export const annotateContact = queuedWrite({
  kind: 'annotateContact',
  endpoint: contactsApi.endpoints.editContact,
  subject: ({ person, changes }) => `${person.id} ${Object.keys(changes).join()}`,
  describe: ({ person: { name }, changes }) => ({
    title: t('note' in changes ? 'contacts.unsent.note' : 'contacts.unsent.followUp', { name }),
    text: changes.note,
  }),
});

/** Shows only once the server has it, so that the switch never claims what is not yet so. */
export const setEmailShared = queuedWrite({
  kind: 'setEmailShared',
  endpoint: contactsApi.endpoints.editContact,
  subject: ({ person }) => person.id,
  describe: ({ person: { name }, changes }) => ({
    title: t(changes.shareEmail ? 'contacts.email.share' : 'contacts.unsent.stopSharing', { name }),
  }),
});

export const removeContact = queuedWrite({
  kind: 'removeContact',
  endpoint: contactsApi.endpoints.removeContact,
  subject: ({ person }) => person.id,
  describe: ({ person }) => ({ title: t('contacts.unsent.remove', { name: person.name }) }),
});
