import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';

import type { Tokens, TokenStore } from './TokenStore';

const TOKENS_KEY = 'jobslip.tokens';
const INSTALLATION_KEY = 'jobslip/installation';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain survives a reinstall and `storage` does not, so `storage` marks the first run. */
export function createSecureTokenStore(storage: KeyValueStorage): TokenStore {
  const clearTokens = (): Promise<void> => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS);
  return {
    async readTokens() {
      if ((await storage.getItem(INSTALLATION_KEY)) === null) {
        await clearTokens();
        return null;
      }
      const text = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
      return text === null ? null : (JSON.parse(text) as Tokens);
    },
    async writeTokens({ accessToken, refreshToken }) {
      const text = JSON.stringify({ accessToken, refreshToken });
      await SecureStore.setItemAsync(TOKENS_KEY, text, OPTIONS);
      await storage.setItem(INSTALLATION_KEY, 'true');
    },
    clearTokens,
  };
}
