import { AnnouncementScreen } from '@/screens/announcements/announcement-screen';
import { AnnouncementsScreen } from '@/screens/announcements/announcements-screen';
import { NewAnnouncementScreen } from '@/screens/announcements/new-announcement-screen';

export const announcementScreens = {
  anywhere: { Announcement: AnnouncementScreen },
  inEdition: { Announcements: AnnouncementsScreen },
  organizing: { NewAnnouncement: NewAnnouncementScreen },
};
