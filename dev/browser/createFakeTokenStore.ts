import type { TokenStore } from '@/services/auth/TokenStore';

const TOKENS_KEY = 'jobslip.tokens';

export function createFakeTokenStore(): TokenStore {
  return {
    readTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
    writeTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
  };
}
