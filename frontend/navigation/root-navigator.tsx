import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CrashGuard } from '@/components/shell/crash-guard';
import { useAppSelector } from '@/hooks/use-store';
import { EnterCodeScreen } from '@/screens/auth/enter-code-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { selectOpenEdition } from '@/store/saved/editions';
import { selectToken } from '@/store/sign-in';
import { colors } from '@/styles/tokens';
import { Home } from './home';
import { accountScreens } from './stacks/accounts';
import { programmeScreens } from './stacks/programme';
import { doorScreens } from './stacks/door';
import { chatScreens } from './stacks/chat';
import { announcementScreens } from './stacks/announcements';
import { importScreens } from './stacks/imports';
import { networkingScreens } from './stacks/networking';

const useIsSignedIn = (): boolean => useAppSelector(selectToken) !== undefined;
const useIsSignedOut = (): boolean => !useIsSignedIn();
const useHasOpenEdition = (): boolean =>
  useAppSelector((state) => selectOpenEdition(state) !== undefined);
const useIsOrganizing = (): boolean =>
  useAppSelector((state) => selectOpenEdition(state)?.role === 'organizer');

// When a group's condition stops holding, the navigator closes its screens.
const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <CrashGuard>{children}</CrashGuard>,
  groups: {
    SignedOut: {
      if: useIsSignedOut,
      screens: { SignIn: SignInScreen, EnterCode: EnterCodeScreen },
    },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Home,
        ...accountScreens.anywhere,
        ...chatScreens.anywhere,
        ...announcementScreens.anywhere,
        ...networkingScreens.anywhere,
      },
    },
    InEdition: {
      if: useHasOpenEdition,
      screens: {
        ...programmeScreens.inEdition,
        ...doorScreens.inEdition,
        ...chatScreens.inEdition,
        ...announcementScreens.inEdition,
        ...networkingScreens.inEdition,
      },
    },
    Organizing: {
      if: useIsOrganizing,
      screens: {
        ...programmeScreens.organizing,
        ...announcementScreens.organizing,
        ...doorScreens.organizing,
        ...chatScreens.organizing,
        ...importScreens.organizing,
      },
    },
  },
});

type RootStackParams = StaticParamList<typeof RootStack>;

// React Navigation takes the types of `useNavigation` from this interface.
/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- the library's form */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
/* eslint-enable */

const Navigation = createStaticNavigation(RootStack);

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.teal, background: colors.cream },
};

export function RootNavigator(): ReactNode {
  return <Navigation theme={THEME} />;
}
