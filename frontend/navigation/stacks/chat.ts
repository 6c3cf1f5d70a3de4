import { ThreadScreen } from '@/screens/chat/thread-screen';

export const chatScreens = {
  anywhere: { Thread: ThreadScreen },
  inEdition: {},
};
