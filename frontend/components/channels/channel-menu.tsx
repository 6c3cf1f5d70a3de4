import type { Channel } from '@wellmet/contract/channels';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { IconButton } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useJoining } from '@/hooks/use-joining';

export function ChannelMenu({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const joining = useJoining(channel);

  function toggle(): void {
    setIsOpen(false);
    joining.toggle();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="white"
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={channel.name} onClose={() => setIsOpen(false)}>
          <RowCard>
            <ListRow
              icon={channel.joined ? 'exit-outline' : 'add-circle-outline'}
              title={joining.label}
              detail={t(channel.joined ? 'channels.leaveDetail' : 'channels.joinDetail')}
              aria-label={joining.label}
              trailing={null}
              onPress={toggle}
            >
              {joining.isWaiting && <WaitingTag />}
            </ListRow>
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
