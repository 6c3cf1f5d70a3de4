import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from '@/app';
import { phoneServices } from '@/services/phone';
import { createPhonePush } from '@/services/phone-push';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of the Wellmet server.');

const services = { ...phoneServices, serverUrl, push: createPhonePush() };

registerRootComponent((): ReactNode => <App services={services} />);
