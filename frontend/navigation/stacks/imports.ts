import { ImportScreen } from '@/screens/imports/import-screen';

export const importScreens = {
  anywhere: {},
  inEdition: { Import: ImportScreen },
};
