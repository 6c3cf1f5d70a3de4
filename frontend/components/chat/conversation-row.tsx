import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { CountBubble } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Calendar } from '@/hooks/use-calendar';
import { useAppSelector } from '@/hooks/use-store';
import { joinFacts } from '@/locales/phrases';
import type { Conversation } from '@/store/selectors/inbox';
import { colors, radii, spacing } from '@/styles/tokens';
import { selectPreview } from './preview';
import { ThreadAvatar } from './thread-avatar';
import { timeOrDayOf, titleOf } from './wording';

export function ConversationRow(props: Conversation & { calendar: Calendar }): ReactNode {
  const { thread, lastMessage, unread, calendar } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preview = useAppSelector((state) => selectPreview(state, thread, lastMessage));
  const title = titleOf(thread);
  const when = lastMessage && timeOrDayOf(lastMessage.sentAt, calendar);
  const isUnread = unread > 0;

  return (
    <Touchable
      aria-label={joinFacts(title, isUnread && t('chat.unread', { count: unread }), preview, when)}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      style={[styles.row, isUnread && styles.unread]}
    >
      <Row gap="md">
        <ThreadAvatar thread={thread} />
        <Column fill>
          <Row spread>
            <Text preset="bodyStrong" numberOfLines={1} style={styles.wide}>
              {title}
            </Text>
            <Text preset="caption" color="muted">
              {when}
            </Text>
          </Row>
          <Row spread>
            <Text
              preset={isUnread ? 'captionStrong' : 'caption'}
              color={isUnread ? 'ink' : 'muted'}
              numberOfLines={2}
              style={styles.wide}
            >
              {preview}
            </Text>
            <CountBubble count={unread} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The tint reaches into the card's padding, so that the text lines up with other lists.
  row: {
    marginHorizontal: -spacing.sm,
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.tag,
  },
  unread: { backgroundColor: colors.mint },
  wide: { flex: 1, minWidth: 0 },
});
