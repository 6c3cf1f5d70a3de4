import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostCard } from '@/components/channels/post-card';
import { RemoveMessageSheet } from '@/components/channels/remove-message-sheet';
import { List } from '@/components/shell/list';
import { PageHeader } from '@/components/shell/page-header';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { FooterBar } from '@/components/ui/footer-bar';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useCalendar } from '@/hooks/use-calendar';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { usePagedList } from '@/hooks/use-paged-list';
import { channelsApi, type ChannelName } from '@/store/api/channels';

/** Where an organizer reviews a channel's posts. */
export function ChannelPostsScreen({ route }: StaticScreenProps<ChannelName>): ReactNode {
  const { id, editionId, name } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const posts = usePagedList(channelsApi.usePostsInfiniteQuery(route.params));
  const calendar = useCalendar(useOpenEdition().timezone);
  const [unwantedId, setUnwantedId] = useState<string>();

  return (
    <Screen title={name}>
      <PageHeader>
        <Text color="muted">{t('channels.reviewIntro')}</Text>
      </PageHeader>
      <List
        spaced
        source={posts}
        data={posts.items}
        keyExtractor={(post) => post.id}
        renderItem={({ item: post }) => (
          <PostCard post={post} calendar={calendar} onRemove={() => setUnwantedId(post.id)} />
        )}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('chat.noMessages')}
            text={t('chat.start.channel')}
          />
        }
      />
      <FooterBar>
        <Button
          icon="chatbubbles-outline"
          title={t('channels.openThread')}
          onPress={() => navigation.navigate('Thread', { threadId: id })}
        />
      </FooterBar>
      {unwantedId && (
        <RemoveMessageSheet
          editionId={editionId}
          messageId={unwantedId}
          onClose={() => setUnwantedId(undefined)}
        />
      )}
    </Screen>
  );
}
