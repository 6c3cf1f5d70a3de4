import type { List } from '@wellmet/contract/fields';
import type { PersonItem } from '@wellmet/contract/people';
import { blocksApi } from '../api/blocks';
import { setBlocked } from '../writes/blocks';
import { after, savedCopy } from './copy';
import { withoutPerson, withPerson } from './lists';

export const savedBlocks = savedCopy<List<PersonItem>>({
  name: 'blocks',
  endpoint: blocksApi.endpoints.blocks,
  scope: 'account',
  syncedAs: 'blocks',
  storage: 'small',
  refreshOn: ['blocks'],
  updates: [
    after(setBlocked, (blocks, { input: { person, isBlocked } }) =>
      isBlocked ? withPerson(blocks, { person }) : withoutPerson(blocks, person),
    ),
  ],
});
