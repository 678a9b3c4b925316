import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import { exchangeAppleCode, startAppleAuthorization } from '@/services/api/generated';

import { AppleWebButton } from './AppleWebButton';
import type { IdentityProvider } from './IdentityProviders';

/** Returns the S256 challenge of RFC 7636: the unpadded base64url of the SHA-256 digest. */
async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Sign in with Apple on Android, through the browser and the server's callback. */
export function createAppleWebProvider(): IdentityProvider {
  return {
    Button: AppleWebButton,
    async signIn(client) {
      const codeVerifier = randomUUID() + randomUUID();
      const { data } = await startAppleAuthorization({
        client,
        body: { codeChallenge: await createCodeChallenge(codeVerifier) },
        throwOnError: true,
      });
      const result = await openAuthSessionAsync(data.authorizationUrl, data.returnUrl);
      if (result.type !== 'success') return null;

      const { searchParams } = new URL(result.url);
      const code = searchParams.get('code');
      const error = searchParams.get('error');
      if (error === 'cancelled') return null;
      if (!code) throw new Error(`The Apple web flow returned no code; error is ${error}`);
      const body = { code, codeVerifier };
      return (await exchangeAppleCode({ client, body, throwOnError: true })).data;
    },
  };
}
