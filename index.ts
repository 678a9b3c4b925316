import '@/constants/unistyles';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createHostedBilling } from '@/services/billing/createHostedBilling';
import { createNativeServices } from '@/services/createNativeServices';
import { createNativeIdentityProviders } from '@/services/identity/createNativeIdentityProviders';
import type { Services } from '@/services/Services';

void preventAutoHideAsync();

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services: Services = {
  ...createNativeServices(apiUrl),
  createBilling: createHostedBilling,
  identityProviders: createNativeIdentityProviders(),
};

registerRootComponent(() => createElement(App, { services }));
