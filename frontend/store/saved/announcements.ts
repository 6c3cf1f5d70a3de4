import type { Announcement, Reach } from '@wellmet/contract/announcements';
import type { List } from '@wellmet/contract/fields';
import { announcementsApi } from '../api/announcements';
import { postAnnouncement, removeAnnouncement } from '../writes/announcements';
import { after, savedCopy } from './copy';
import { withoutId } from './lists';

export const savedAnnouncements = savedCopy<List<Announcement>>({
  name: 'announcements',
  endpoint: announcementsApi.endpoints.announcements,
  scope: 'open-edition',
  syncedAs: 'announcements',
  storage: 'large',
  refreshOn: ['announcements'],
  updates: [
    after(postAnnouncement, ({ items }, { result }) => ({
      items: [result, ...withoutId(items, result.id)],
    })),
    after(removeAnnouncement, ({ items }, { input }) => ({ items: withoutId(items, input.id) })),
  ],
});

/** Saved so that the composer can say whom it reaches while offline too. */
export const savedReach = savedCopy<Reach>({
  name: 'reach',
  endpoint: announcementsApi.endpoints.reach,
  scope: 'organizer-side',
  storage: 'small',
  refreshOn: [],
});
