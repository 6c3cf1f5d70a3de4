import { ChannelPostsScreen } from '@/screens/channels/channel-posts-screen';
import { ChannelsScreen } from '@/screens/channels/channels-screen';
import { ThreadScreen } from '@/screens/chat/thread-screen';
import { ReportsScreen } from '@/screens/reports/reports-screen';

export const chatScreens = {
  anywhere: { Thread: ThreadScreen },
  inEdition: { Channels: ChannelsScreen },
  organizing: { ChannelPosts: ChannelPostsScreen, Reports: ReportsScreen },
};
