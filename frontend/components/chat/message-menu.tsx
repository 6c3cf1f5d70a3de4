import { useNavigation } from '@react-navigation/native';
import type { Thread } from '@wellmet/contract/channels';
import type { Message } from '@wellmet/contract/chat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockSheet } from '@/components/blocks/block-sheet';
import { RemoveMessageSheet } from '@/components/channels/remove-message-sheet';
import { ReportSheet } from '@/components/reports/report-sheet';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useSender } from '@/hooks/use-sender';
import { useAppSelector } from '@/hooks/use-store';
import { shortNameOf } from '@/locales/phrases';
import { selectEdition } from '@/store/saved/editions';
import { selectMyId } from '@/store/sign-in';
import { Quote } from './quote';
import { nameOf } from './wording';

interface Props {
  thread: Thread;
  message: Message;
  onClose: () => void;
}

export function MessageMenu({ thread, message, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'menu' | 'report' | 'block' | 'remove'>('menu');
  const sender = useSender(message);
  const other = useAppSelector(selectMyId) === message.senderId ? null : sender;
  const channelEditionId = thread.type === 'channel' ? thread.editionId : null;
  const edition = useAppSelector((state) => selectEdition(state, channelEditionId));
  const canRemove = edition?.role === 'organizer';

  function leaveIfDirect(): void {
    if (thread.type === 'direct') navigation.goBack();
  }

  if (sheet === 'report' && other) {
    return <ReportSheet person={other} messageId={message.id} onClose={onClose} />;
  }
  if (sheet === 'block' && other) {
    return <BlockSheet person={other} onBlocking={leaveIfDirect} onClose={onClose} />;
  }
  if (sheet === 'remove' && edition) {
    return <RemoveMessageSheet editionId={edition.id} messageId={message.id} onClose={onClose} />;
  }

  const actions = (
    <RowCard>
      {other && (
        <ListRow
          icon="flag-outline"
          title={t('reports.aboutMessage')}
          onPress={() => setSheet('report')}
        />
      )}
      {other && (
        <ListRow
          danger
          icon="ban-outline"
          title={t('blocks.blockLabel', { name: shortNameOf(other) })}
          onPress={() => setSheet('block')}
        />
      )}
      {canRemove && (
        <ListRow
          danger
          icon="trash-outline"
          title={t('chat.remove.action')}
          onPress={() => setSheet('remove')}
        />
      )}
    </RowCard>
  );

  return (
    <Sheet title={nameOf(sender)} footer={(other || canRemove) && actions} onClose={onClose}>
      <Quote text={message.body} />
    </Sheet>
  );
}
