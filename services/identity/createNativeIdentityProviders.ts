import { Platform } from 'react-native';

import { createAppleProvider } from './createAppleProvider';
import { createAppleWebProvider } from './createAppleWebProvider';
import { createGoogleProvider } from './createGoogleProvider';
import type { IdentityProviders } from './IdentityProviders';

export function createNativeIdentityProviders(): IdentityProviders {
  return {
    apple: Platform.OS === 'ios' ? createAppleProvider() : createAppleWebProvider(),
    google: createGoogleProvider({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
  };
}
