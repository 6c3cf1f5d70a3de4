import type { User } from '@wellmet/contract/accounts';
import { accountsApi } from '../api/accounts';
import type { AppThunk } from '../types';
import { editProfile, removePhoto } from '../writes/accounts';
import { after, savedCopy } from './copy';

export const savedMe = savedCopy<User>({
  name: 'me',
  endpoint: accountsApi.endpoints.me,
  scope: 'account',
  syncedAs: 'me',
  storage: 'small',
  refreshOn: ['me'],
  updates: [
    after(editProfile, (_me, { result }) => result),
    after(removePhoto, (_me, { result }) => result),
  ],
});

/** Whether the user has yet to say who they are. A profile that is not saved is fetched first. */
export function isNameless(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (!savedMe.select(getState())) await dispatch(savedMe.refresh());
    return savedMe.select(getState())?.name === '';
  };
}
