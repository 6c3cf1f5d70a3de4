import { useNavigation } from '@react-navigation/native';
import type { Thread } from '@wellmet/contract/channels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChannelMenu } from '@/components/channels/channel-menu';
import { PersonMenu } from '@/components/people/person-menu';
import { TopBarTitle } from '@/components/ui/top-bar';
import { Touchable } from '@/components/ui/touchable';
import { useAppSelector } from '@/hooks/use-store';
import { selectContactOfThread } from '@/store/selectors/inbox';
import { ThreadAvatar } from './thread-avatar';
import { titleOf } from './wording';

/** A person's name opens their screen. */
export function ThreadTitle({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDirect = thread.type === 'direct';
  const person = isDirect ? thread.person : null;

  const title = (
    <TopBarTitle
      leading={<ThreadAvatar thread={thread} size="sm" tone="coral" />}
      title={titleOf(thread)}
      subtitle={
        isDirect ? t('contacts.metAt', { name: thread.editionMet.name }) : t('channels.subtitle')
      }
    />
  );
  if (!person) return title;
  return (
    <Touchable
      aria-label={t('chat.openProfile', { name: person.name })}
      onPress={() => navigation.navigate('Person', { person }, { pop: true })}
    >
      {title}
    </Touchable>
  );
}

export function ThreadMenu({ thread }: { thread: Thread }): ReactNode {
  const navigation = useNavigation();
  const contact = useAppSelector((state) => selectContactOfThread(state, thread.id));

  if (thread.type === 'channel') return <ChannelMenu channel={thread} />;
  if (!thread.person) return null;
  return <PersonMenu person={thread.person} contact={contact} onParting={navigation.goBack} />;
}
