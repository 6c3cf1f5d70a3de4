import type { User } from '@wellmet/contract/accounts';
import { accountsApi } from '../api/accounts';
import { editProfile, removePhoto } from '../writes/accounts';
import { after, savedCopy } from './copy';

export const savedMe = savedCopy<User>({
  name: 'me',
  endpoint: accountsApi.endpoints.me,
  scope: 'account',
  storage: 'small',
  refreshOn: ['me'],
  updates: [
    after(editProfile, (_me, { result }) => result),
    after(removePhoto, (_me, { result }) => result),
  ],
});
