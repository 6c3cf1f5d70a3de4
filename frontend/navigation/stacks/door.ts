import { AccessListScreen } from '@/screens/attendees/access-list-screen';
import { BadgeScreen } from '@/screens/badge/badge-screen';

export const doorScreens = {
  inEdition: { Badge: BadgeScreen },
  organizing: { AccessList: AccessListScreen },
};
