import type { Thread } from '@wellmet/contract/channels';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SavedReasons } from '@/components/people/saved-reasons';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/states';
import { SectionLabel } from '@/components/ui/text';
import { useAppSelector } from '@/hooks/use-store';
import { shortNameOf } from '@/locales/phrases';
import { selectContactOfThread } from '@/store/selectors/inbox';

/** With a contact, it recalls why the two connected, which is something to open with. */
export function NoMessages({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const contact = useAppSelector((state) => selectContactOfThread(state, thread.id));
  const greeting = contact && t('chat.start.direct', { name: shortNameOf(contact.person) });

  return (
    <>
      <EmptyState
        icon="chatbubbles-outline"
        title={t('chat.noMessages')}
        text={thread.type === 'channel' ? t('chat.start.channel') : greeting}
      />
      {contact && contact.reasons.length > 0 && (
        <Card>
          <SectionLabel>{t('chat.start.reasons')}</SectionLabel>
          <SavedReasons person={contact.person} reasons={contact.reasons} />
        </Card>
      )}
    </>
  );
}
