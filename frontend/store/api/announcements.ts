import type { Announcement, NewAnnouncement, Reach } from '@wellmet/contract/announcements';
import type { List } from '@wellmet/contract/fields';
import type { PushLink } from '@wellmet/contract/push';
import { api, copyEndpoint } from './base';

export type UnpostedAnnouncement = Required<NewAnnouncement> & { editionId: string };

const feedPath = (editionId: string): string => `/editions/${editionId}/announcements`;

export const announcementsApi = api.injectEndpoints({
  endpoints: (build) => ({
    announcements: copyEndpoint<List<Announcement>>(build, feedPath),
    announcement: build.query<Announcement, PushLink>({
      query: ({ editionId, announcementId }) => ({
        path: `${feedPath(editionId)}/${announcementId}`,
      }),
      providesTags: ['announcements'],
    }),
    reach: copyEndpoint<Reach>(build, (editionId) => `/editions/${editionId}/reach`),
    postAnnouncement: build.mutation<Announcement, UnpostedAnnouncement>({
      query: ({ editionId, ...body }) => ({ method: 'POST', path: feedPath(editionId), body }),
    }),
    removeAnnouncement: build.mutation<null, Announcement>({
      query: ({ editionId, id }) => ({ method: 'DELETE', path: `${feedPath(editionId)}/${id}` }),
    }),
  }),
});
