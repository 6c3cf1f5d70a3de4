import type { List } from '@wellmet/contract/fields';
import type { Interest } from '@wellmet/contract/interests';
import { interestsApi } from '../api/interests';
import { saveInterests } from '../writes/interests';
import { after, savedCopy } from './copy';

export const savedInterests = savedCopy<List<Interest>>({
  name: 'interests',
  endpoint: interestsApi.endpoints.interests,
  // Those of earlier editions are offered again at the next one.
  scope: 'every-edition',
  syncedAs: 'interests',
  storage: 'small',
  refreshOn: ['interests'],
  updates: [after(saveInterests, (_interests, { result }) => ({ items: result.items }))],
});
