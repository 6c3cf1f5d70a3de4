import { persisted } from '../persisted';
import { pushSlice, type PushState } from '../push/slice';
import { sendPushToken } from '../push/thunks';
import { readAnnouncementsSlice, type ReadAnnouncementsState } from '../read-announcements';
import { savedAnnouncements, savedReach } from '../saved/announcements';
import type { Feature } from '../types';
import { postAnnouncement, removeAnnouncement } from '../writes/announcements';

export interface AnnouncementsState {
  readAnnouncements: ReadAnnouncementsState;
  push: PushState;
}

export const announcements: Feature<AnnouncementsState> = {
  copies: [savedAnnouncements, savedReach],
  writes: [postAnnouncement, removeAnnouncement],
  refreshers: [{ refreshOn: [], refresh: sendPushToken }],
  reducers: (storage) => ({
    readAnnouncements: persisted(readAnnouncementsSlice.reducer, {
      key: 'readAnnouncements',
      storage: storage.small,
    }),
    push: persisted(pushSlice.reducer, {
      key: 'push',
      storage: storage.small,
      whitelist: ['declinedEditionIds', 'openedIds'],
    }),
  }),
};
