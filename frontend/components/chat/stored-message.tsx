import type { Message } from '@wellmet/contract/chat';
import { wallClockAt } from '@wellmet/contract/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SectionLabel } from '@/components/ui/text';
import type { Calendar } from '@/hooks/use-calendar';
import { useAppSelector } from '@/hooks/use-store';
import { formatRelativeDay } from '@/locales/dates';
import { joinFacts } from '@/locales/phrases';
import { selectIsBeingRemoved } from '@/store/selectors/thread-lines';
import { selectMyId } from '@/store/sign-in';
import { spacing } from '@/styles/tokens';
import { Bubble } from './bubble';
import { SenderFrame } from './sender-frame';

interface Props {
  message: Message;
  previous?: Message;
  calendar: Calendar;
  onPress: (message: Message) => void;
}

/** A message, under the name of its day if it is that day's first. */
export function StoredMessage({ message, previous, calendar, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const isMine = useAppSelector(selectMyId) === message.senderId;
  const isBeingRemoved = useAppSelector((state) => selectIsBeingRemoved(state, message.id));
  const { date, time } = wallClockAt(message.sentAt, calendar.zone);
  const startsDay = !previous || wallClockAt(previous.sentAt, calendar.zone).date !== date;
  const startsTurn = startsDay || !message.senderId || previous.senderId !== message.senderId;
  const showsSent = isMine && !message.removed;

  const bubble = (
    <Bubble
      side={isMine ? 'mine' : 'theirs'}
      text={message.removed ? t('chat.removed') : message.body}
      isRemoved={message.removed}
      caption={{
        text: joinFacts(
          time,
          isBeingRemoved ? t('chat.remove.waiting') : showsSent && t('chat.sent'),
        ),
        icon: showsSent && !isBeingRemoved ? 'checkmark' : undefined,
      }}
      hint={t('chat.actionsHint')}
      onPress={message.removed ? undefined : () => onPress(message)}
    />
  );

  return (
    <>
      {startsDay && (
        <SectionLabel centered style={styles.day}>
          {formatRelativeDay(date, calendar.today)}
        </SectionLabel>
      )}
      {message.threadType === 'channel' && !isMine ? (
        <SenderFrame message={message} isNamed={startsTurn}>
          {bubble}
        </SenderFrame>
      ) : (
        bubble
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
