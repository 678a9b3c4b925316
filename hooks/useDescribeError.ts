import { useCallback } from 'react';

import { describeErrorCode } from '@/models/errorMessages';
import { InvalidFieldError } from '@/models/validation';
import { ApiError, NetworkError } from '@/services/api/errors';

import { useLabels } from './useLabels';
import { useServices } from './useServices';

/** Returns a function that puts a thrown error in the user's words, and reports unforeseen ones. */
export function useDescribeError(): (error: unknown) => string {
  const labels = useLabels();
  const { reportError } = useServices();
  return useCallback(
    (error) => {
      if (error instanceof NetworkError) {
        return 'This needs a connection. Try again when you’re back online.';
      }
      if (error instanceof ApiError) return describeErrorCode(error.errorCode, labels);
      if (error instanceof InvalidFieldError) return describeErrorCode('validation_failed', labels);
      reportError(error);
      return 'That didn’t work. Check that the phone has free storage, then try again.';
    },
    [labels, reportError],
  );
}
