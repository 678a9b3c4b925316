import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useApiClient } from '@/hooks/useApiClient';
import { useDescribeError } from '@/hooks/useDescribeError';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { ApiError, NetworkError } from '@/services/api/errors';
import type { Provider } from '@/services/api/generated';

const PROVIDER_NAMES: Record<Provider, string> = { apple: 'Apple', google: 'Google' };

interface SignInState {
  signIn: (provider: Provider) => Promise<void>;
  isSigningIn: boolean;
  /** Why the last attempt failed. A cancelled attempt has no message. */
  errorMessage: string | undefined;
}

export function useSignIn(): SignInState {
  const { identityProviders, reportError } = useServices();
  const { startSession } = useSession();
  const client = useApiClient();
  const describeError = useDescribeError();
  const [errorMessage, setErrorMessage] = useState<string>();

  const { run, isRunning } = useAction(async (provider: Provider) => {
    setErrorMessage(undefined);
    try {
      const tokens = await identityProviders[provider].signIn(client);
      if (tokens) await startSession(tokens);
    } catch (error) {
      if (error instanceof ApiError || error instanceof NetworkError) {
        setErrorMessage(describeError(error));
      } else {
        reportError(error);
        setErrorMessage(`Signing in with ${PROVIDER_NAMES[provider]} didn’t finish. Try again.`);
      }
    }
  });

  return { signIn: run, isSigningIn: isRunning, errorMessage };
}
