import type { ConnectionOutcome } from '@wellmet/contract/connections';
import type { Person } from '@wellmet/contract/people';
import { t } from 'i18next';
import { connectionsApi } from '../api/connections';
import { through } from '../api/through';
import { customWrite, queuedWrite } from '../outbox/write';
import { showToast } from '../toast';

const send = through(connectionsApi.endpoints.sendRequest);

export const sendRequest = customWrite<
  { editionId: string; person: Person; note: string },
  ConnectionOutcome
>({
  kind: 'sendRequest',
  send: ({ editionId, person, note }) => send({ editionId, request: { userId: person.id, note } }),
  subject: ({ person }) => person.id,
  describe: ({ person, note }) => ({
    title: t('connections.connectWith', { name: person.name }),
    text: note,
  }),
});

// A code names nobody, so the scanner learns whom they reached only from the answer.
function tellOf({ contact, request }: ConnectionOutcome): string {
  if (contact) return t('connections.connected', { name: contact.person.name });
  return request ? t('connections.sentTo', { name: request.person.name }) : t('connections.sent');
}

export const connectByCode = customWrite<
  { editionId: string; connectCode: string },
  ConnectionOutcome
>({
  kind: 'connectByCode',
  send:
    ({ editionId, connectCode }) =>
    async (dispatch) => {
      const outcome = await dispatch(send({ editionId, request: { connectCode } }));
      dispatch(showToast({ message: tellOf(outcome) }));
      return outcome;
    },
  subject: ({ connectCode }) => connectCode,
  describe: () => ({ title: t('connections.unsentScan') }),
});

export const acceptRequest = queuedWrite({
  kind: 'acceptRequest',
  endpoint: connectionsApi.endpoints.acceptRequest,
  subject: ({ id }) => id,
  describe: ({ person }) => ({ title: t('connections.acceptLabel', { name: person.name }) }),
});

export const declineRequest = queuedWrite({
  kind: 'declineRequest',
  endpoint: connectionsApi.endpoints.declineRequest,
  subject: ({ id }) => id,
  describe: ({ person }) => ({ title: t('connections.declineLabel', { name: person.name }) }),
});
