import { BlockedScreen } from '@/screens/blocks/blocked-screen';
import { ConnectInPersonScreen } from '@/screens/connections/connect-in-person-screen';
import { ContactsScreen } from '@/screens/contacts/contacts-screen';
import { InterestsScreen } from '@/screens/interests/interests-screen';
import { HiddenScreen } from '@/screens/people/hidden-screen';
import { PersonScreen } from '@/screens/people/person-screen';
import { ReasonDetailScreen } from '@/screens/people/reason-detail-screen';

export const networkingScreens = {
  anywhere: {
    AllContacts: ContactsScreen,
    Person: PersonScreen,
    ReasonDetail: ReasonDetailScreen,
    Blocked: BlockedScreen,
  },
  inEdition: {
    Interests: InterestsScreen,
    Hidden: HiddenScreen,
    ConnectInPerson: ConnectInPersonScreen,
  },
};
