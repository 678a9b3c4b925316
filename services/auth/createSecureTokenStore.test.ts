import { MemoryStorage } from '@/test/MemoryStorage';

import { createSecureTokenStore } from './createSecureTokenStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

test('tokens are read back at the next launch and are not in AsyncStorage', async () => {
  const storage = new MemoryStorage();
  await createSecureTokenStore(storage).writeTokens(TOKENS);

  expect(await createSecureTokenStore(storage).readTokens()).toEqual(TOKENS);
  expect([...storage.values.values()].join()).not.toContain('refresh');
});

test('tokens that survived a reinstall are deleted on the first run', async () => {
  const previousInstallation = createSecureTokenStore(new MemoryStorage());
  await previousInstallation.writeTokens(TOKENS);

  expect(await createSecureTokenStore(new MemoryStorage()).readTokens()).toBeNull();
  expect(await previousInstallation.readTokens()).toBeNull();
});
