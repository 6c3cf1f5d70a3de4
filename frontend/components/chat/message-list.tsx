import { FlashList } from '@shopify/flash-list';
import type { Thread } from '@wellmet/contract/channels';
import type { Message } from '@wellmet/contract/chat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { NotLoaded } from '@/components/shell/not-loaded';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Column } from '@/components/ui/layout';
import { useCalendar } from '@/hooks/use-calendar';
import { useFollowEnd } from '@/hooks/use-follow-end';
import { useOpenThread } from '@/hooks/use-open-thread';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { fetchOlder } from '@/store/chat/catch-up';
import { selectThreadLines, type ThreadLine } from '@/store/selectors/thread-lines';
import { colors, spacing } from '@/styles/tokens';
import { MessageMenu } from './message-menu';
import { NoMessages } from './no-messages';
import { StoredMessage } from './stored-message';
import { UnsentMessage } from './unsent-message';

function OlderToCome({ error, onRetry }: { error?: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.older}>
      <ErrorText message={error} />
      {error ? (
        <Button variant="secondary" title={t('chat.loadOlder')} onPress={onRetry} />
      ) : (
        <ActivityIndicator color={colors.teal} aria-label={t('common.loadingMore')} />
      )}
    </Column>
  );
}

export function MessageList({ thread, zone }: { thread: Thread; zone: string }): ReactNode {
  const dispatch = useAppDispatch();
  const source = useOpenThread(thread);
  const lines = useAppSelector((state) => selectThreadLines(state, thread.id));
  const calendar = useCalendar(zone);
  const older = useTask(() => dispatch(fetchOlder(thread.id)));
  const [chosen, setChosen] = useState<Message>();
  const lastLine = lines.at(-1);
  const following = useFollowEnd<ThreadLine>(
    lastLine?.kind === 'unsent' ? lastLine.key : undefined,
  );

  if (lines.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.blank}>
        {source.isLoaded ? <NoMessages thread={thread} /> : <NotLoaded source={source} />}
      </ScrollView>
    );
  }

  return (
    <>
      <FlashList
        {...following}
        data={lines}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item: line }) => (
          <View style={styles.line}>
            {line.kind === 'unsent' ? (
              <UnsentMessage item={line.item} />
            ) : (
              <StoredMessage
                message={line.message}
                previous={line.previous}
                calendar={calendar}
                onPress={setChosen}
              />
            )}
          </View>
        )}
        ListHeaderComponent={
          source.hasOlder ? <OlderToCome error={older.error} onRetry={older.run} /> : null
        }
        onStartReached={source.hasOlder ? older.run : undefined}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
      />
      {chosen && (
        <MessageMenu thread={thread} message={chosen} onClose={() => setChosen(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  line: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  older: { padding: spacing.lg },
});
