import { useNavigation } from '@react-navigation/native';
import type { Message } from '@wellmet/contract/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PersonAvatar } from '@/components/people/person-avatar';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSender } from '@/hooks/use-sender';
import { sizes } from '@/styles/tokens';
import { nameOf } from './wording';

function SenderAvatar({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const person = useSender(message);

  const avatar = <PersonAvatar person={person} size="sm" />;
  if (!person || person.nameOnly) return avatar;
  return (
    <Touchable
      aria-label={t('chat.openProfile', { name: person.name })}
      onPress={() => navigation.navigate('Person', { person })}
    >
      {avatar}
    </Touchable>
  );
}

interface Props {
  message: Message;
  /** Only the first of one sender's posts in a row is named. */
  isNamed: boolean;
  children: ReactNode;
}

/** Says whose a channel post is. The avatar opens their profile, if the reader may see it. */
export function SenderFrame({ message, isNamed, children }: Props): ReactNode {
  return (
    <Row gap="none" style={styles.frame}>
      <View style={styles.gutter}>{isNamed && <SenderAvatar message={message} />}</View>
      <Column fill gap="xs">
        {isNamed && (
          <Text preset="captionStrong" color={message.sender ? 'teal' : 'muted'}>
            {nameOf(message.sender)}
          </Text>
        )}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'flex-start' },
  gutter: { width: sizes.target, minHeight: sizes.target, justifyContent: 'center' },
});
