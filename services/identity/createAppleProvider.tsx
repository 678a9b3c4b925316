import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  type AppleAuthenticationCredential,
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { createAppleNonce, signInWithApple } from '@/services/api/generated';
import { hasNativeErrorCode } from '@/services/hasNativeErrorCode';

import {
  type IdentityProvider,
  PROVIDER_BUTTON_HEIGHT,
  type ProviderButtonProps,
} from './IdentityProviders';

function AppleButton({ onPress }: ProviderButtonProps): ReactElement {
  const { isDark, radius } = useUnistyles().theme;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle[isDark ? 'WHITE' : 'BLACK']}
      cornerRadius={radius.input}
      onPress={() => onPress()}
      style={{ height: PROVIDER_BUTTON_HEIGHT }}
    />
  );
}

async function requestCredential(nonce: string): Promise<AppleAuthenticationCredential | null> {
  const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
  try {
    return await signInAsync({ nonce, requestedScopes });
  } catch (error) {
    if (hasNativeErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
    throw error;
  }
}

/** Sign in with Apple on iOS. */
export function createAppleProvider(): IdentityProvider {
  // Apple gives the name only at the first authorization, so a retry needs this copy.
  const nameByUser = new Map<string, string>();

  return {
    Button: AppleButton,
    async signIn(client) {
      const { data } = await createAppleNonce({ client, throwOnError: true });
      const credential = await requestCredential(data.nonce);
      if (!credential?.identityToken) return null;

      const name = credential.fullName && formatFullName(credential.fullName).trim();
      if (name) nameByUser.set(credential.user, name);
      const body = {
        idToken: credential.identityToken,
        authorizationCode: credential.authorizationCode,
        name: nameByUser.get(credential.user),
      };
      return (await signInWithApple({ client, body, throwOnError: true })).data;
    },
  };
}
