import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useRecordReader } from '@/hooks/useRecordReader';

/** On a weak signal the ticket opens without the image, which is added when it arrives. */
const LOADING_TIMEOUT_MS = 4000;

interface MediaDataUri {
  dataUri: string | null;
  isLoading: boolean;
  /** There is an image, but it is not on this phone. */
  isMissing: boolean;
}

export function useMediaDataUri(address: string | null): MediaDataUri {
  const reader = useRecordReader();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<{ address: string; dataUri: string | null }>();
  const isSettled = result?.address === address;
  const dataUri = isSettled ? result.dataUri : null;
  const isLoaded = dataUri !== null;

  useEffect(() => {
    if (address === null || isLoaded) return;
    let isCurrent = true;
    const settle = (value: string | null): void => {
      if (isCurrent) setResult({ address, dataUri: value });
    };
    const timeout = setTimeout(() => settle(null), LOADING_TIMEOUT_MS);
    reader.readMediaDataUri(address).then(settle, () => settle(null));
    return () => {
      isCurrent = false;
      clearTimeout(timeout);
    };
  }, [address, isLoaded, isOnline, reader]);

  return {
    dataUri,
    isLoading: address !== null && !isSettled,
    isMissing: isSettled && !isLoaded,
  };
}
