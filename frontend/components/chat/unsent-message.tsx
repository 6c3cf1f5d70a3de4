import type { NewMessage } from '@wellmet/contract/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/hooks/use-store';
import { writesRetried, type OutboxItem } from '@/store/outbox/slice';
import { Bubble } from './bubble';

export function UnsentMessage({ item }: { item: OutboxItem<NewMessage> }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { body } = item.input;

  if (!item.failure) {
    return (
      <Bubble side="mine" text={body} caption={{ text: t('chat.pending'), icon: 'time-outline' }} />
    );
  }
  return (
    <Bubble
      side="mine"
      text={body}
      caption={{ text: t('chat.failed'), icon: 'alert-circle', color: 'red' }}
      onPress={() => dispatch(writesRetried([item.id]))}
    />
  );
}
