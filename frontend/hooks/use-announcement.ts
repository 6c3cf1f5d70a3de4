import type { Announcement } from '@wellmet/contract/announcements';
import type { PushLink } from '@wellmet/contract/push';
import { announcementsApi } from '@/store/api/announcements';
import { asFailure } from '@/store/api/failure';
import { selectAnnouncement } from '@/store/selectors/announcements';
import type { Source } from './use-saved-copy';
import { useAppSelector } from './use-store';

interface Lookup extends Omit<Source, 'isLoaded'> {
  announcement?: Announcement;
  isGone: boolean;
}

/** From the saved feed, or else from the server: a notification can be newer than the feed. */
export function useAnnouncement(link: PushLink): Lookup {
  const saved = useAppSelector((state) => selectAnnouncement(state, link));
  const { currentData, error, refetch } = announcementsApi.useAnnouncementQuery(link, {
    skip: saved !== undefined,
  });
  const failure = error ? asFailure(error) : undefined;
  const isGone = failure?.code === 'not-found';

  return {
    announcement: isGone ? undefined : (saved ?? currentData),
    isGone,
    failure,
    refresh: () => refetch(),
  };
}
