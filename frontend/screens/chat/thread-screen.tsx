import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Thread } from '@wellmet/contract/channels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MessageList } from '@/components/chat/message-list';
import { ThreadMenu, ThreadTitle } from '@/components/chat/thread-bar';
import { ThreadFooter } from '@/components/chat/thread-footer';
import { NotLoaded } from '@/components/shell/not-loaded';
import { Screen } from '@/components/shell/screen';
import { FooterBar } from '@/components/ui/footer-bar';
import { EmptyState } from '@/components/ui/states';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { selectEdition, selectOpenEdition } from '@/store/saved/editions';
import { savedThreads, selectThread } from '@/store/saved/threads';
import { selectContactOfThread } from '@/store/selectors/inbox';
import type { RootState } from '@/store/types';
import { spacing } from '@/styles/tokens';

/** Absent only for a channel whose edition the user no longer belongs to. */
function selectZone(state: RootState, thread: Thread): string | undefined {
  if (thread.type === 'channel') return selectEdition(state, thread.editionId)?.timezone;
  return (selectOpenEdition(state) ?? thread.editionMet).timezone;
}

/** A new contact's thread is still on its way. Any other is gone. */
function MissingThread({ threadId }: { threadId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = useSavedCopy(savedThreads);
  const contact = useAppSelector((state) => selectContactOfThread(state, threadId));

  return (
    <Screen title={contact?.person.name}>
      <View style={styles.padded}>
        {contact ? (
          <NotLoaded source={source} />
        ) : (
          <EmptyState
            icon="chatbubbles-outline"
            title={t('chat.gone')}
            action={{ title: t('shell.goBack'), onPress: navigation.goBack }}
          />
        )}
      </View>
    </Screen>
  );
}

export function ThreadScreen({ route }: StaticScreenProps<{ threadId: string }>): ReactNode {
  const { threadId } = route.params;
  const insets = useSafeAreaInsets();
  const thread = useAppSelector((state) => selectThread(state, threadId));
  const zone = useAppSelector((state) => thread && selectZone(state, thread));

  if (!thread || !zone) return <MissingThread threadId={threadId} />;
  return (
    <Screen
      key={threadId}
      ground="sand"
      title={<ThreadTitle thread={thread} />}
      actions={<ThreadMenu thread={thread} />}
    >
      {/* The list shrinks for the keyboard, so that the newest message stays in view. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <MessageList thread={thread} zone={zone} />
        <FooterBar enabled={false}>
          <ThreadFooter thread={thread} />
        </FooterBar>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { padding: spacing.lg },
});
