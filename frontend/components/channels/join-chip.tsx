import type { Channel } from '@wellmet/contract/channels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useJoining } from '@/hooks/use-joining';

export function JoinChip({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const { label, toggle } = useJoining(channel);

  return (
    <Chip
      icon={channel.joined ? undefined : 'add'}
      title={t(channel.joined ? 'channels.leave' : 'channels.join')}
      aria-label={label}
      onPress={toggle}
    />
  );
}

/** Above the composer of a channel that the reader has not joined. */
export function JoinPrompt({ channel }: { channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const { isWaiting } = useJoining(channel);
  return (
    <Row>
      <Column fill>
        <Text preset="caption" color="muted">
          {t(isWaiting ? 'common.waitingToSend' : 'channels.notJoined')}
        </Text>
      </Column>
      <JoinChip channel={channel} />
    </Row>
  );
}
