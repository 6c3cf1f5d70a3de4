import type { ConnectionOutcome, ConnectionRequest } from '@wellmet/contract/connections';
import type { List } from '@wellmet/contract/fields';
import { connectionsApi } from '../api/connections';
import { setBlocked } from '../writes/blocks';
import { acceptRequest, connectByCode, declineRequest, sendRequest } from '../writes/connections';
import { after, savedCopy } from './copy';
import { withoutPerson, withPerson } from './lists';

function withOutcome(
  requests: List<ConnectionRequest>,
  { result }: { result: ConnectionOutcome },
): List<ConnectionRequest> {
  return result.contact
    ? withoutPerson(requests, result.contact.person)
    : withPerson(requests, result.request);
}

export const savedRequests = savedCopy<List<ConnectionRequest>>({
  name: 'requests',
  endpoint: connectionsApi.endpoints.requests,
  scope: 'account',
  syncedAs: 'connections',
  storage: 'large',
  refreshOn: ['requests'],
  updates: [
    after(sendRequest, withOutcome),
    after(connectByCode, withOutcome),
    after(acceptRequest, withOutcome),
    after(declineRequest, (requests, { input }) => withoutPerson(requests, input.person)),
    after(setBlocked, (requests, { input }) => withoutPerson(requests, input.person)),
  ],
});
