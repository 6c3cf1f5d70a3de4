import { Platform } from 'react-native';
import { api } from './base';

const path = '/me/push-token';

export const pushApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Null withdraws the token. */
    setPushToken: build.mutation<null, string | null>({
      query: (token) =>
        token === null
          ? { method: 'DELETE', path }
          : { method: 'PUT', path, body: { token, platform: Platform.OS } },
    }),
  }),
});
