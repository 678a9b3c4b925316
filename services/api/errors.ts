import { isAxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from './generated/types.gen';

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly errorCode: ErrorCode;
  readonly field: string | null;

  constructor(
    readonly statusCode: number,
    body: ErrorResponse,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.errorCode = body.errorCode;
    this.field = body.field ?? null;
  }
}

/** No response arrived. The server may or may not have processed the request. */
export class NetworkError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'NetworkError';
  }
}

/** Returns the code for a response without an error body, such as a proxy's. */
function inferErrorCode(statusCode: number): ErrorCode {
  if (statusCode === 413) return 'request_too_large';
  if (statusCode === 429) return 'rate_limited';
  return statusCode >= 500 ? 'service_unavailable' : 'bad_request';
}

/** Converts an axios error to `ApiError` or `NetworkError`. Returns other errors unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return error;
  if (!error.response) return new NetworkError(error.message);
  const { status, data } = error.response;
  return new ApiError(status, {
    errorCode: data?.errorCode ?? inferErrorCode(status),
    message: data?.message ?? error.message,
    field: data?.field,
  });
}

export function hasErrorCode(error: unknown, errorCode: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.errorCode === errorCode;
}

/** Returns whether the server refused the request's content, so that repeating it cannot help. */
export function isContentRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && [413, 422].includes(error.statusCode);
}
