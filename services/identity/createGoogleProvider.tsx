import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { signInWithGoogle } from '@/services/api/generated';

import {
  type IdentityProvider,
  PROVIDER_BUTTON_HEIGHT,
  type ProviderButtonProps,
} from './IdentityProviders';

interface GoogleClientIds {
  /** The audience of the ID token. Without it, Google returns none. */
  webClientId: string | undefined;
  iosClientId: string | undefined;
}

function GoogleButton({ onPress }: ProviderButtonProps): ReactElement {
  const { isDark } = useUnistyles().theme;
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color={isDark ? 'dark' : 'light'}
      onPress={onPress}
      style={{ width: '100%', height: PROVIDER_BUTTON_HEIGHT }}
    />
  );
}

export function createGoogleProvider(clientIds: GoogleClientIds): IdentityProvider {
  return {
    Button: GoogleButton,
    async signIn(client) {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      if (response.type !== 'success') return null;
      // Without this, the next sign-in on a shared phone would skip the account chooser.
      await GoogleSignin.signOut();

      const { idToken } = response.data;
      if (!idToken) throw new Error('Google returned no idToken; check webClientId');
      return (await signInWithGoogle({ client, body: { idToken }, throwOnError: true })).data;
    },
  };
}
