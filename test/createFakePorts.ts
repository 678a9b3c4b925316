import { randomUUID } from 'node:crypto';

import type { SessionPorts } from '@/services/auth/SessionPorts';
import type { Tokens, TokenStore } from '@/services/auth/TokenStore';

import { createMemoryFileStores } from './createMemoryFileStores';
import { FakeClock } from './FakeClock';
import { MemoryStorage } from './MemoryStorage';

export type Transport = Pick<SessionPorts, 'apiUrl' | 'httpAdapter' | 'openSocket'> & {
  /** Replaces the file store's HTTP request. Resolves with a data URI. */
  download?: Parameters<typeof createMemoryFileStores>[0];
};

/** A `Connectivity` or `ForegroundState` that a test switches. It starts as true. */
function createSwitch() {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = true;
  return {
    subscribe(listener: (value: boolean) => void) {
      listeners.add(listener);
      if (!currentValue) listener(false);
      return () => void listeners.delete(listener);
    },
    getValue: () => currentValue,
    setValue(value: boolean) {
      currentValue = value;
      for (const listener of [...listeners]) listener(value);
    },
  };
}

function createMemoryTokenStore(): TokenStore {
  let storedTokens: Tokens | null = null;
  return {
    readTokens: async () => storedTokens,
    writeTokens: async (tokens) => void (storedTokens = tokens),
    clearTokens: async () => void (storedTokens = null),
  };
}

/** Returns one device. A new session on the same ports is the app after a restart. */
export function createFakePorts({ apiUrl, httpAdapter, openSocket, download }: Transport) {
  const reportedErrors: unknown[] = [];
  return {
    apiUrl,
    httpAdapter,
    openSocket,
    storage: new MemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    connectivity: createSwitch(),
    foregroundState: createSwitch(),
    clock: new FakeClock(),
    createId: (): string => randomUUID(),
    openFileStore: createMemoryFileStores(download),
    reportedErrors,
    reportError: (error: unknown) => void reportedErrors.push(error),
  };
}

export type FakePorts = ReturnType<typeof createFakePorts>;
