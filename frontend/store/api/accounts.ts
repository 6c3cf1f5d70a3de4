import type {
  CodeGuess,
  CodeRequest,
  ProfileChanges,
  SignIn,
  User,
} from '@wellmet/contract/accounts';
import { api, copyEndpoint } from './base';

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<null, CodeRequest>({
      query: (body) => ({ method: 'POST', path: '/auth/request-code', body }),
    }),
    verifyCode: build.mutation<SignIn, CodeGuess>({
      query: (body) => ({ method: 'POST', path: '/auth/verify', body }),
    }),
    signOut: build.mutation<null, string>({
      query: (endingToken) => ({ method: 'POST', path: '/auth/sign-out', endingToken }),
    }),
    deleteAccount: build.mutation<null, string>({
      query: (endingToken) => ({ method: 'DELETE', path: '/me', endingToken }),
    }),
    me: copyEndpoint<User>(build, () => '/me'),
    editProfile: build.mutation<User, ProfileChanges>({
      query: (body) => ({ method: 'PATCH', path: '/me', body }),
    }),
    uploadPhoto: build.mutation<User, Uint8Array>({
      query: (body) => ({ method: 'PUT', path: '/me/photo', body, patience: 'long' }),
    }),
    removePhoto: build.mutation<User, null>({
      query: () => ({ method: 'DELETE', path: '/me/photo' }),
    }),
    resetConnectCode: build.mutation<User, undefined>({
      query: () => ({ method: 'POST', path: '/me/connect-code' }),
    }),
  }),
});
