import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { App } from '@/app';
import { phoneServices } from '@/services/phone';
import type { Services } from '@/services/services';
import { SERVER_URL } from './addresses';
import { devPush, PushBanner } from './push-banner';
import { browserStandIns } from './stand-ins/browser';
import { TestLogins } from './test-logins';

const services: Services = {
  ...phoneServices,
  ...(Platform.OS === 'web' && browserStandIns),
  push: devPush,
  serverUrl: SERVER_URL,
};

function DevApp(): ReactNode {
  return (
    <App services={services}>
      <TestLogins />
      <PushBanner />
    </App>
  );
}

registerRootComponent(DevApp);
