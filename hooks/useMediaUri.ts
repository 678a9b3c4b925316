import { useCallback, useEffect, useState } from 'react';

import type { MediaVariant } from '@/services/sync/MediaCache';

import { useIsOnline } from './useIsOnline';
import { useOpenWorkspace } from './useOpenWorkspace';

interface MediaUri {
  uri: string | null;
  isLoading: boolean;
  hasFailed: boolean;
  reload(): void;
}

/** Resolves a `/photos/{id}` address to a local file, downloading it if needed and on reconnect. */
export function useMediaUri(
  address: string | null | undefined,
  variant: MediaVariant = 'full',
): MediaUri {
  const { media } = useOpenWorkspace();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ key: string; uri: string | null } | null>(null);
  const key = `${address}/${variant}/${attemptCount}`;

  useEffect(() => {
    if (!address) return undefined;
    let isCurrent = true;
    void media
      .getDisplayUri(address, variant)
      .catch(() => null)
      .then((uri) => isCurrent && setResult({ key, uri }));
    return () => {
      isCurrent = false;
    };
  }, [media, address, variant, key, isOnline]);

  const reload = useCallback(() => setAttemptCount((count) => count + 1), []);
  const uri = result?.key === key ? result.uri : undefined;
  return {
    uri: uri ?? null,
    isLoading: !!address && uri === undefined,
    hasFailed: uri === null,
    reload,
  };
}
