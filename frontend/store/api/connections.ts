import type {
  ConnectionOutcome,
  ConnectionRequest,
  NewConnection,
} from '@wellmet/contract/connections';
import type { List } from '@wellmet/contract/fields';
import { api, copyEndpoint } from './base';

export const connectionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    requests: copyEndpoint<List<ConnectionRequest>>(build, () => '/connections'),
    sendRequest: build.mutation<ConnectionOutcome, { editionId: string; request: NewConnection }>({
      query: ({ editionId, request }) => ({
        method: 'POST',
        path: `/editions/${editionId}/connections`,
        body: request,
      }),
    }),
    acceptRequest: build.mutation<ConnectionOutcome, ConnectionRequest>({
      query: ({ id }) => ({ method: 'POST', path: `/connections/${id}/accept` }),
    }),
    declineRequest: build.mutation<null, ConnectionRequest>({
      query: ({ id }) => ({ method: 'POST', path: `/connections/${id}/decline` }),
    }),
  }),
});
