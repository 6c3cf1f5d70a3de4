import type { Thread } from '@wellmet/contract/channels';
import type { MessagePage } from '@wellmet/contract/chat';
import type { List } from '@wellmet/contract/fields';
import { api, copyEndpoint } from './base';

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    threads: copyEndpoint<List<Thread>>(build, () => '/threads'),
    // Declared as a mutation because those are not cached. The messages slice keeps the answers.
    messages: build.mutation<MessagePage, { threadId: string; after?: number; before?: number }>({
      query: ({ threadId, after, before }) => ({
        path: `/threads/${threadId}/messages`,
        params: { after: after?.toString(), before: before?.toString() },
      }),
    }),
    markRead: build.mutation<null, { threadId: string; seq: number }>({
      query: ({ threadId, seq }) => ({
        method: 'PUT',
        path: `/threads/${threadId}/read`,
        body: { seq },
      }),
    }),
  }),
});
