import type { Channel, ChannelChanges, NewChannel, Post } from '@wellmet/contract/channels';
import { api, pagedEndpoint } from './base';

/** As much of a channel as a queued write keeps. */
export type ChannelName = Pick<Channel, 'id' | 'editionId' | 'name'>;

export const channelsApi = api.injectEndpoints({
  endpoints: (build) => ({
    createChannel: build.mutation<Channel, ChannelName>({
      query: ({ editionId, id, name }) => ({
        method: 'POST',
        path: `/editions/${editionId}/channels`,
        body: { id, name } satisfies NewChannel,
      }),
    }),
    editChannel: build.mutation<Channel, ChannelName & { changes: ChannelChanges }>({
      query: ({ editionId, id, changes }) => ({
        method: 'PATCH',
        path: `/editions/${editionId}/channels/${id}`,
        body: changes,
      }),
    }),
    setJoined: build.mutation<Channel, ChannelName & { joined: boolean }>({
      query: ({ editionId, id, joined }) => ({
        method: joined ? 'PUT' : 'DELETE',
        path: `/editions/${editionId}/channels/${id}/membership`,
      }),
    }),
    posts: pagedEndpoint<Post, ChannelName>(build, 'inbox', ({ editionId, id }) => ({
      path: `/editions/${editionId}/channels/${id}/posts`,
    })),
    removeMessage: build.mutation<null, { editionId: string; messageId: string }>({
      query: ({ editionId, messageId }) => ({
        method: 'DELETE',
        path: `/editions/${editionId}/messages/${messageId}`,
      }),
      invalidatesTags: ['inbox'],
    }),
  }),
});
