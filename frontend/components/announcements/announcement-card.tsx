import { useNavigation } from '@react-navigation/native';
import type { Announcement } from '@wellmet/contract/announcements';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { colors } from '@/styles/tokens';
import { Megaphone } from './megaphone';
import { PostedAt } from './posted-at';

interface PreviewProps {
  announcement: Pick<Announcement, 'title' | 'body'>;
  isNew?: boolean;
  trailing?: ReactNode;
  /** The last line: the time, and any tags. */
  children: ReactNode;
}

export function AnnouncementPreview({
  announcement,
  isNew,
  trailing,
  children,
}: PreviewProps): ReactNode {
  return (
    <Card style={isNew && styles.new}>
      <Row gap="md">
        <Megaphone isNew={isNew} />
        <Column fill gap="xs">
          <Text preset="bodyStrong">{announcement.title}</Text>
          <Text preset="caption" color="muted" numberOfLines={2}>
            {announcement.body.replace(/\s+/g, ' ')}
          </Text>
          <Row wrap lineGap="xs">
            {children}
          </Row>
        </Column>
        {trailing}
      </Row>
    </Card>
  );
}

interface CardProps {
  announcement: Announcement;
  isNew?: boolean;
  tag?: ReactNode;
}

/** A posted announcement in a list. It opens the whole text. */
export function AnnouncementCard({ announcement, isNew, tag }: CardProps): ReactNode {
  const { id, editionId, postedAt } = announcement;
  const navigation = useNavigation();
  const { timezone } = useOpenEdition();

  return (
    <Touchable
      onPress={() => navigation.navigate('Announcement', { editionId, announcementId: id })}
    >
      <AnnouncementPreview
        announcement={announcement}
        isNew={isNew}
        trailing={<Icon name="chevron-forward" color="muted" />}
      >
        <PostedAt instant={postedAt} zone={timezone} />
        {tag}
      </AnnouncementPreview>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  new: { borderColor: colors.mist, backgroundColor: colors.mint },
});
