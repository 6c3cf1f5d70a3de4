import type { Post } from '@wellmet/contract/channels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Quote } from '@/components/chat/quote';
import { nameOf, timeOrDayOf } from '@/components/chat/wording';
import { WaitingTag } from '@/components/shell/waiting-tag';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Calendar } from '@/hooks/use-calendar';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsBeingRemoved } from '@/store/selectors/thread-lines';

interface Props {
  post: Post;
  calendar: Calendar;
  onRemove: () => void;
}

export function PostCard({ post, calendar, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const isBeingRemoved = useAppSelector((state) => selectIsBeingRemoved(state, post.id));
  const name = nameOf(post.sender);

  return (
    <Card>
      <Row gap="md">
        <Avatar name={post.sender?.name ?? ''} size="sm" />
        <Column fill>
          <Text preset="bodyStrong">{name}</Text>
          <Text preset="caption" color="muted">
            {timeOrDayOf(post.sentAt, calendar)}
          </Text>
        </Column>
        <IconButton
          icon="trash-outline"
          color="red"
          label={t('channels.removeLabel', { name })}
          onPress={onRemove}
        />
      </Row>
      <Quote text={post.body} />
      {isBeingRemoved && <WaitingTag />}
    </Card>
  );
}
