import type { ComponentType } from 'react';

import type { Provider, TokenPair } from '@/services/api/generated';
import type { Client } from '@/services/api/generated/client';

export const PROVIDER_BUTTON_HEIGHT = 50;

export interface ProviderButtonProps {
  onPress: () => void;
}

export interface IdentityProvider {
  /** The provider's own sign-in button. */
  Button: ComponentType<ProviderButtonProps>;
  /** Runs the provider's flow and exchanges its result at the server. Null when cancelled. */
  signIn(client: Client): Promise<TokenPair | null>;
}

export type IdentityProviders = Record<Provider, IdentityProvider>;
