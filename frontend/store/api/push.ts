import type { PushToken } from '@wellmet/contract/push';
import { api } from './base';

const path = '/me/push-token';

export const pushApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Null withdraws the token. */
    setPushToken: build.mutation<null, PushToken | null>({
      query: (body) => (body ? { method: 'PUT', path, body } : { method: 'DELETE', path }),
    }),
  }),
});
