import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useOpenOverlay } from '@/components/ui/overlays';
import {
  createAppleNonce,
  type Provider,
  signInWithApple,
  signInWithGoogle,
  type TokenPair,
} from '@/services/api/generated';
import type { Client } from '@/services/api/generated/client';
import { AppleWebButton } from '@/services/identity/AppleWebButton';
import type {
  IdentityProvider,
  IdentityProviders,
  ProviderButtonProps,
} from '@/services/identity/IdentityProviders';

import { DEMO_LOGINS, type Login } from './demoLogins';
import { LoginSheet } from './LoginSheet';

async function fetchIdToken(client: Client, body: object): Promise<string> {
  const { data } = await client.post<{ 200: { idToken: string } }, unknown, true>({
    url: '/dev/identity-tokens',
    headers: { 'Content-Type': 'application/json' },
    body,
    throwOnError: true,
  });
  return data.idToken;
}

async function signInAs(client: Client, provider: Provider, login: Login): Promise<TokenPair> {
  // Users are never linked by e-mail, and the demo users exist as Google users only.
  if (provider === 'google' || DEMO_LOGINS.some(({ email }) => email === login.email)) {
    const idToken = await fetchIdToken(client, { provider: 'google', ...login });
    return (await signInWithGoogle({ client, body: { idToken }, throwOnError: true })).data;
  }
  const { nonce } = (await createAppleNonce({ client, throwOnError: true })).data;
  const idToken = await fetchIdToken(client, { provider, nonce, ...login });
  const body = { idToken, name: login.name, authorizationCode: nonce };
  return (await signInWithApple({ client, body, throwOnError: true })).data;
}

function FakeGoogleButton({ onPress }: ProviderButtonProps): ReactElement {
  return (
    <Button title="Sign in with Google" icon="logo-google" variant="tinted" onPress={onPress} />
  );
}

function createFakeProvider(
  provider: Provider,
  ProviderButton: IdentityProvider['Button'],
): IdentityProvider {
  let selectedLogin: Login | null = null;

  function selectLogin(login: Login, onSelected: () => void): void {
    selectedLogin = login;
    onSelected();
  }

  function FakeProviderButton({ onPress }: ProviderButtonProps): ReactElement {
    const openOverlay = useOpenOverlay();
    const sheet = <LoginSheet onSelect={(login) => selectLogin(login, onPress)} />;
    return <ProviderButton onPress={() => openOverlay(sheet)} />;
  }

  return {
    Button: FakeProviderButton,
    signIn: async (client) => selectedLogin && signInAs(client, provider, selectedLogin),
  };
}

/** Offers test logins, whose ID tokens the dev server's fake identity provider signs. */
export function createFakeIdentityProviders(): IdentityProviders {
  return {
    apple: createFakeProvider('apple', AppleWebButton),
    google: createFakeProvider('google', FakeGoogleButton),
  };
}
