export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  readTokens(): Promise<Tokens | null>;
  writeTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}
