import { AccessListScreen } from '@/screens/attendees/access-list-screen';

export const doorScreens = {
  anywhere: {},
  inEdition: { AccessList: AccessListScreen },
};
