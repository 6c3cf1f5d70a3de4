import { useNavigation } from '@react-navigation/native';
import type { Announcement } from '@wellmet/contract/announcements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/shell/list';
import { PageHeader } from '@/components/shell/page-header';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { savedAnnouncements } from '@/store/saved/announcements';
import { selectFeedWithUnposted } from '@/store/selectors/announcements';
import { removeAnnouncement } from '@/store/writes/announcements';
import { AnnouncementCard, AnnouncementPreview } from './announcement-card';

function StatusTag({ announcement }: { announcement: Announcement }): ReactNode {
  const { t } = useTranslation();
  const removals = useAppSelector(removeAnnouncement.selectWaiting);

  if (removals.some(({ id }) => id === announcement.id)) {
    return <Tag tone="straw" icon="time-outline" title={t('announcements.remove.waiting')} />;
  }
  return (
    announcement.push && <Tag icon="notifications-outline" title={t('announcements.withPush')} />
  );
}

/** The organizer's part of Manage: what has been announced, and the way to the composer. */
export function AnnouncementsPane(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useSavedCopy(savedAnnouncements);
  const announcements = useAppSelector(selectFeedWithUnposted);

  return (
    <>
      <PageHeader>
        <Button
          icon="add"
          title={t('announcements.compose.title')}
          onPress={() => navigation.navigate('NewAnnouncement')}
        />
      </PageHeader>
      <List
        spaced
        source={source}
        data={announcements}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'postedAt' in item ? (
            <AnnouncementCard announcement={item} tag={<StatusTag announcement={item} />} />
          ) : (
            <AnnouncementPreview announcement={item}>
              <WaitingTag />
            </AnnouncementPreview>
          )
        }
        empty={
          <EmptyState
            icon="megaphone-outline"
            title={t('announcements.empty')}
            text={t('announcements.emptyForOrganizers')}
          />
        }
      />
    </>
  );
}
