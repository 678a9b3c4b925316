import '@/constants/unistyles';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import type { DeviceServices, Services } from '@/services/Services';

import { createFakeBilling } from './createFakeBilling';
import { createFakeIdentityProviders } from './identity/createFakeIdentityProviders';

/** A phone reaches the API on the computer that serves its bundle. */
function getApiUrl(): string {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

// Each set of services fails at import on the other platform, so only one is loaded.
/* eslint-disable @typescript-eslint/no-require-imports */
const createDeviceServices: (apiUrl: string) => DeviceServices =
  Platform.OS === 'web'
    ? require('./browser/createBrowserServices').createBrowserServices
    : require('@/services/createNativeServices').createNativeServices;
/* eslint-enable @typescript-eslint/no-require-imports */

const services: Services = {
  ...createDeviceServices(getApiUrl()),
  createBilling: createFakeBilling,
  identityProviders: createFakeIdentityProviders(),
};

registerRootComponent(() => <App services={services} />);
