import { createSelector } from '@reduxjs/toolkit';
import type { Announcement } from '@wellmet/contract/announcements';
import type { PushLink } from '@wellmet/contract/push';
import type { UnpostedAnnouncement } from '../api/announcements';
import { selectOpenEditionId } from '../choices';
import { savedAnnouncements } from '../saved/announcements';
import { selectMyId } from '../sign-in';
import type { RootState } from '../types';
import { postAnnouncement } from '../writes/announcements';

const selectFeed = createSelector(
  (state: RootState) => savedAnnouncements.select(state),
  (feed): Announcement[] => feed?.items ?? [],
);

export function selectAnnouncement(state: RootState, link: PushLink): Announcement | undefined {
  const feed = savedAnnouncements.select(state, link.editionId);
  return feed?.items.find(({ id }) => id === link.announcementId);
}

/** Gives the test for what is unread at this moment. Nobody's own announcement is. */
export const selectIsUnread = createSelector(
  (state: RootState) => state.readAnnouncements.ids,
  selectMyId,
  (readIds, myId) =>
    ({ id, authorId }: Announcement): boolean =>
      !readIds[id] && authorId !== myId,
);

export const selectUnreadIds = createSelector(selectFeed, selectIsUnread, (feed, isUnread) =>
  feed.filter(isUnread).map(({ id }) => id),
);

/** The open edition's feed, under whatever this organizer still has waiting to be posted. */
export const selectFeedWithUnposted = createSelector(
  selectFeed,
  postAnnouncement.selectWaiting,
  selectOpenEditionId,
  (feed, waiting, openEditionId): (Announcement | UnpostedAnnouncement)[] => {
    // The feed can hold a post whose answer is still on its way.
    const unposted = waiting.filter(
      ({ id, editionId }) => editionId === openEditionId && !feed.some((item) => item.id === id),
    );
    return [...unposted.reverse(), ...feed];
  },
);
