import { t } from 'i18next';
import { announcementsApi } from '../api/announcements';
import { queuedWrite } from '../outbox/write';

export const postAnnouncement = queuedWrite({
  kind: 'postAnnouncement',
  endpoint: announcementsApi.endpoints.postAnnouncement,
  subject: ({ id }) => id,
  describe: ({ title, body }) => ({ title: t('announcements.unsent.post', { title }), text: body }),
});

export const removeAnnouncement = queuedWrite({
  kind: 'removeAnnouncement',
  endpoint: announcementsApi.endpoints.removeAnnouncement,
  subject: ({ id }) => id,
  describe: ({ title }) => ({ title: t('announcements.unsent.remove', { title }) }),
});
