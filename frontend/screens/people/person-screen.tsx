import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Person } from '@wellmet/contract/people';
import type { Reason } from '@wellmet/contract/reasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestSummary } from '@/components/connections/request-card';
import { ContactDetails } from '@/components/contacts/contact-details';
import { PersonActions } from '@/components/people/person-actions';
import { PersonMenu } from '@/components/people/person-menu';
import { ProfileHeader } from '@/components/people/profile-header';
import { WhyMeetCard } from '@/components/people/why-meet-card';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { usePersonHere } from '@/hooks/use-person-here';
import { useStanding } from '@/hooks/use-standing';
import { useAppSelector } from '@/hooks/use-store';
import { selectOpenEditionId } from '@/store/choices';
import { selectContact } from '@/store/selectors/contacts';

/** What the screen before already knew, so that this one opens at once and offline. */
type Props = StaticScreenProps<{ person: Person; reasons?: Reason[] }>;

function nameOnly({ id, name }: Person): Person {
  return { id, name, title: '', company: '', bio: '', photoUrl: null, nameOnly: true };
}

export function PersonScreen({ route: { params } }: Props): ReactNode {
  const { id } = params.person;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editionId = useAppSelector(selectOpenEditionId);
  const contact = useAppSelector((state) => selectContact(state, id));
  const standing = useStanding(id);
  const { here, isUnavailable } = usePersonHere(id);

  const request = standing.kind === 'asked-me' ? standing.request : undefined;
  const lastKnown = isUnavailable ? nameOnly(params.person) : params.person;
  const person = (here ?? request ?? contact)?.person ?? lastKnown;
  const reasons = here?.reasons ?? params.reasons;

  const isListedHere = editionId !== null && !isUnavailable;
  const isMetHere = standing.kind === 'connected' && standing.contact.editionMet.id === editionId;
  const hasActions = request !== undefined || (isListedHere && standing.kind !== 'connected');

  return (
    <ScrollScreen
      actions={<PersonMenu person={person} contact={contact} onParting={navigation.goBack} />}
      footer={
        hasActions && <PersonActions person={person} isSuggested={Boolean(reasons?.length)} />
      }
    >
      <ProfileHeader person={person} />
      {request && (
        <Card>
          <RequestSummary request={request} />
        </Card>
      )}
      {contact && <ContactDetails contact={contact} />}
      {isListedHere && reasons && !request && !isMetHere && (
        <WhyMeetCard person={person} reasons={reasons} editionId={editionId} />
      )}
      {isUnavailable && !contact && !request && (
        <Notice tone="sand" icon="eye-off-outline" text={t('people.unavailable')} />
      )}
    </ScrollScreen>
  );
}
