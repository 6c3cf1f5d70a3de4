import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnnouncementCard } from '@/components/announcements/announcement-card';
import { PushOffNotice } from '@/components/push/push-off-notice';
import { List } from '@/components/shell/list';
import { Screen } from '@/components/shell/screen';
import { Column } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { SectionLabel } from '@/components/ui/text';
import { TopBarTitle } from '@/components/ui/top-bar';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { announcementsRead } from '@/store/read-announcements';
import { savedAnnouncements } from '@/store/saved/announcements';
import { selectIsUnread, selectUnreadIds } from '@/store/selectors/announcements';
import { spacing } from '@/styles/tokens';

export function AnnouncementsScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const edition = useOpenEdition();
  const isInFront = useIsInFront();
  const source = useSavedCopy(savedAnnouncements);
  const announcements = source.data?.items ?? [];
  const unreadIds = useAppSelector(selectUnreadIds);
  const isUnread = useAppSelector(selectIsUnread);
  // Looking at the feed clears the bell, but what was new stays marked until the feed is closed.
  const [isNew] = useState(() => isUnread);

  useEffect(() => {
    if (isInFront) dispatch(announcementsRead(unreadIds));
  }, [dispatch, isInFront, unreadIds]);

  return (
    <Screen title={<TopBarTitle title={t('announcements.title')} subtitle={edition.name} />}>
      <List
        spaced
        source={source}
        data={announcements}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            <PushOffNotice />
            {announcements.length > 0 && <SectionLabel>{t('announcements.from')}</SectionLabel>}
          </Column>
        }
        renderItem={({ item }) => (
          <AnnouncementCard
            announcement={item}
            isNew={isNew(item)}
            tag={isNew(item) && <Tag tone="teal" title={t('announcements.new')} />}
          />
        )}
        empty={
          <EmptyState
            icon="megaphone-outline"
            title={t('announcements.empty')}
            text={t('announcements.emptyText')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
