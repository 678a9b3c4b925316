import { createHash } from 'node:crypto';

import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createAppleProvider } from './createAppleProvider';
import { createAppleWebProvider } from './createAppleWebProvider';
import { createGoogleProvider } from './createGoogleProvider';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  formatFullName: ({ givenName, familyName }) => [givenName, familyName].join(' '),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const AUTHORIZATION = {
  authorizationUrl: 'https://apple.example/authorize',
  returnUrl: 'jobslip://auth/apple',
};

/** Answers every sign-in route, and records the last body that each received. */
function createFakeClient() {
  const responses = {
    '/auth/apple/nonces': { nonce: 'server-nonce' },
    '/auth/apple/authorizations': AUTHORIZATION,
  };
  const bodies = {};
  async function post({ url, body }) {
    bodies[url] = body;
    return { data: responses[url] ?? TOKENS };
  }
  return { post, bodies };
}

let client;
beforeEach(() => {
  jest.clearAllMocks();
  client = createFakeClient();
});

describe('Apple on iOS', () => {
  const credential = {
    user: 'apple-user',
    identityToken: 'id-token',
    authorizationCode: 'apple-code',
    fullName: { givenName: 'Sam', familyName: 'Carter' },
  };
  const laterCredential = { ...credential, fullName: { givenName: null, familyName: null } };

  test('passes the server’s nonce to Apple unchanged', async () => {
    signInAsync.mockResolvedValue(credential);
    await createAppleProvider().signIn(client);
    expect(signInAsync).toHaveBeenCalledWith({
      nonce: 'server-nonce',
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
  });

  test('exchanges the ID token, authorization code and name for tokens', async () => {
    signInAsync.mockResolvedValue(credential);
    expect(await createAppleProvider().signIn(client)).toEqual(TOKENS);
    expect(client.bodies['/auth/apple']).toEqual({
      idToken: 'id-token',
      authorizationCode: 'apple-code',
      name: 'Sam Carter',
    });
  });

  test('a retry sends the name that only the first authorization had', async () => {
    const provider = createAppleProvider();
    signInAsync.mockResolvedValueOnce(credential).mockResolvedValueOnce(laterCredential);
    await provider.signIn(createFakeClient());
    await provider.signIn(client);
    expect(client.bodies['/auth/apple'].name).toBe('Sam Carter');
  });

  test('an empty name is omitted', async () => {
    signInAsync.mockResolvedValue(laterCredential);
    await createAppleProvider().signIn(client);
    expect(client.bodies['/auth/apple'].name).toBeUndefined();
  });

  test('cancellation resolves to null', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await createAppleProvider().signIn(client)).toBeNull();
  });
});

describe('Apple on Android', () => {
  function returnFromBrowser(query) {
    const url = `${AUTHORIZATION.returnUrl}?${query}`;
    openAuthSessionAsync.mockResolvedValue({ type: 'success', url });
  }

  test('opens the server’s authorization address', async () => {
    returnFromBrowser('code=one-time');
    await createAppleWebProvider().signIn(client);
    expect(openAuthSessionAsync).toHaveBeenCalledWith(
      AUTHORIZATION.authorizationUrl,
      AUTHORIZATION.returnUrl,
    );
  });

  test('exchanges the code with the verifier of its challenge', async () => {
    returnFromBrowser('code=one-time');
    expect(await createAppleWebProvider().signIn(client)).toEqual(TOKENS);

    const { code, codeVerifier } = client.bodies['/auth/apple/exchange'];
    expect(code).toBe('one-time');
    expect(codeVerifier).toMatch(/^[\w.~-]{43,128}$/);
    expect(client.bodies['/auth/apple/authorizations']).toEqual({
      codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    });
  });

  test('closing the browser resolves to null', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
    expect(await createAppleWebProvider().signIn(client)).toBeNull();
  });

  test('cancelling at Apple resolves to null', async () => {
    returnFromBrowser('error=cancelled');
    expect(await createAppleWebProvider().signIn(client)).toBeNull();
  });

  test('a refused callback rejects', async () => {
    returnFromBrowser('error=invalid_identity_token');
    await expect(createAppleWebProvider().signIn(client)).rejects.toThrow('invalid_identity_token');
  });
});

describe('Google', () => {
  const clientIds = { webClientId: 'web-client', iosClientId: 'ios-client' };

  test('exchanges the ID token of the configured client for tokens', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });
    expect(await createGoogleProvider(clientIds).signIn(client)).toEqual(TOKENS);
    expect(GoogleSignin.configure).toHaveBeenCalledWith(clientIds);
    expect(client.bodies).toEqual({ '/auth/google': { idToken: 'id-token' } });
  });

  test('forgets the chosen account, so the next user can choose another', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });
    await createGoogleProvider(clientIds).signIn(client);
    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  test('cancellation resolves to null', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await createGoogleProvider(clientIds).signIn(client)).toBeNull();
  });
});
