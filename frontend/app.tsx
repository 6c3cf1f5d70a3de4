import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { StartFailure } from '@/components/shell/start-failure';
import { ToastHost } from '@/components/shell/toast-host';
import { useOpenedStore } from '@/hooks/use-opened-store';
import { ServicesContext } from '@/hooks/use-services';
import '@/locales/i18n';
import { RootNavigator } from '@/navigation/root-navigator';
import type { Services } from '@/services/services';
import { fonts } from '@/styles/tokens';

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
  [fonts.regular]: require('./assets/fonts/PlusJakartaSans-Regular.ttf'),
  [fonts.semibold]: require('./assets/fonts/PlusJakartaSans-SemiBold.ttf'),
  [fonts.extrabold]: require('./assets/fonts/PlusJakartaSans-ExtraBold.ttf'),
  ...Ionicons.font,
};

interface Props {
  services: Services;
  /** Drawn after the screens, inside the app's providers. */
  children?: ReactNode;
}

export function App({ services, children }: Props): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { store, hasFailed, retry } = useOpenedStore(services);
  const isReady = Boolean((fontsLoaded || fontError) && (store || hasFailed));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (!store) return <StartFailure onRetry={retry} />;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <StatusBar style="light" />
              <RootNavigator />
              {children}
              <ToastHost />
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
