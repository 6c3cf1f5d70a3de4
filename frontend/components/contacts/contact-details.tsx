import type { Contact } from '@wellmet/contract/contacts';
import { wallClockAt } from '@wellmet/contract/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SavedReasons } from '@/components/people/saved-reasons';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorText } from '@/components/ui/error-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SectionLabel, Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';
import { useTask } from '@/hooks/use-task';
import { formatDate } from '@/locales/dates';
import { joinFacts, shortNameOf } from '@/locales/phrases';
import { vCardFile } from './contact-files';
import { EmailCard } from './email-card';
import { MessageButton } from './message-button';
import { NoteCard } from './note-card';

function HowYouMet({ contact }: { contact: Contact }): ReactNode {
  const { person, editionMet, connectedAt, requestNote, requestedByMe, reasons } = contact;
  const { t } = useTranslation();
  const day = connectedAt && wallClockAt(connectedAt, editionMet.timezone).date;
  const when = day && t('contacts.connectedOn', { date: formatDate(day, 'withYear') });

  return (
    <Card>
      <SectionLabel>{t('contacts.howYouMet')}</SectionLabel>
      <Row gap="md">
        <Icon name="location-outline" size="lg" />
        <Column fill>
          <Text preset="bodyStrong">{editionMet.name}</Text>
          <Text preset="caption" color="muted">
            {joinFacts(editionMet.city, when)}
          </Text>
        </Column>
      </Row>
      {requestNote !== '' && (
        <Text>
          {t(requestedByMe ? 'contacts.youWrote' : 'contacts.theyWrote', {
            name: shortNameOf(person),
            note: requestNote,
          })}
        </Text>
      )}
      <SavedReasons person={person} reasons={reasons} />
    </Card>
  );
}

/** What the Person screen adds for a contact. */
export function ContactDetails({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const saving = useTask(() => files.shareFile(vCardFile(contact.person.name, [contact])));

  return (
    <>
      <Row wrap>
        {!contact.ended && <MessageButton contact={contact} icon="chatbubble-outline" />}
        <Button
          grow
          variant="secondary"
          icon="download-outline"
          title={t('contacts.save')}
          onPress={saving.run}
        />
      </Row>
      <ErrorText message={saving.error} />
      {contact.ended && <Notice tone="sand" icon="unlink-outline" text={t('contacts.endedText')} />}
      <HowYouMet contact={contact} />
      <NoteCard contact={contact} />
      {!contact.ended && <EmailCard contact={contact} />}
    </>
  );
}
