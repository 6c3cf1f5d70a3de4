import type { StaticScreenProps } from '@react-navigation/native';
import type { Announcement } from '@wellmet/contract/announcements';
import type { Edition } from '@wellmet/contract/editions';
import type { PushLink } from '@wellmet/contract/push';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Megaphone } from '@/components/announcements/megaphone';
import { PostedAt } from '@/components/announcements/posted-at';
import { RemoveAnnouncementButton } from '@/components/announcements/remove-announcement-button';
import { NotLoaded } from '@/components/shell/not-loaded';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { TopBarTitle } from '@/components/ui/top-bar';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { announcementsRead } from '@/store/read-announcements';
import { selectEdition } from '@/store/saved/editions';

function Article({
  announcement,
  edition,
}: {
  announcement: Announcement;
  edition?: Edition;
}): ReactNode {
  const { id, title, body, postedAt } = announcement;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(announcementsRead([id]));
  }, [dispatch, id]);

  return (
    <>
      <Row gap="md">
        <Megaphone />
        <Column fill>
          <Text preset="bodyStrong">{t('announcements.from')}</Text>
          {edition && <PostedAt instant={postedAt} zone={edition.timezone} />}
        </Column>
      </Row>
      <Text preset="title" color="teal" role="heading" selectable>
        {title}
      </Text>
      <Card>
        <Text selectable>{body}</Text>
      </Card>
      {edition?.role === 'organizer' && <RemoveAnnouncementButton announcement={announcement} />}
    </>
  );
}

/** A notification can open this for any edition, whichever one is open. */
export function AnnouncementScreen({ route }: StaticScreenProps<PushLink>): ReactNode {
  const { t } = useTranslation();
  const edition = useAppSelector((state) => selectEdition(state, route.params.editionId));
  const { announcement, isGone, ...source } = useAnnouncement(route.params);

  return (
    <ScrollScreen title={<TopBarTitle title={t('announcements.one')} subtitle={edition?.name} />}>
      {announcement && <Article announcement={announcement} edition={edition} />}
      {isGone && (
        <EmptyState
          icon="megaphone-outline"
          title={t('announcements.gone')}
          text={t('announcements.goneText')}
        />
      )}
      {!announcement && !isGone && <NotLoaded source={source} />}
    </ScrollScreen>
  );
}
