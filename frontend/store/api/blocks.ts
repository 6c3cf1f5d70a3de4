import type { List } from '@wellmet/contract/fields';
import type { PersonItem } from '@wellmet/contract/people';
import { api, copyEndpoint } from './base';

export const blocksApi = api.injectEndpoints({
  endpoints: (build) => ({
    blocks: copyEndpoint<List<PersonItem>>(build, () => '/blocks'),
    setBlocked: build.mutation<null, PersonItem & { isBlocked: boolean }>({
      query: ({ person, isBlocked }) => ({
        method: isBlocked ? 'PUT' : 'DELETE',
        path: `/blocks/${person.id}`,
      }),
    }),
  }),
});
