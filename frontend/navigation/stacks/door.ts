import { AccessListScreen } from '@/screens/attendees/access-list-screen';

export const doorScreens = {
  inEdition: {},
  organizing: { AccessList: AccessListScreen },
};
