import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useAppDispatch } from '@/hooks/use-store';
import { removeMessage } from '@/store/writes/channels';

interface Props {
  editionId: string;
  messageId: string;
  onClose: () => void;
}

export function RemoveMessageSheet({ editionId, messageId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function remove(): void {
    dispatch(removeMessage.queue({ editionId, messageId }));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('chat.remove.question')}
      text={t('chat.remove.text')}
      confirm={{ title: t('chat.remove.action'), onPress: remove }}
      onClose={onClose}
    />
  );
}
