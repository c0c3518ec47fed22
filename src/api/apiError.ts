import { isAxiosError, isCancel } from 'axios';

import type { ErrorCode, ErrorResponse } from './types';

/** `unreachable` covers every request that received no response. */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'canceled';

export class ApiError extends Error {
  readonly pageIndex: number | null;
  readonly attemptsLeft: number | null;
  readonly retryAfterSeconds: number | null;

  constructor(
    readonly code: ApiErrorCode,
    details: Partial<ErrorResponse> = {},
  ) {
    super(`API request failed with code=${code}`);
    this.name = 'ApiError';
    this.pageIndex = details.pageIndex ?? null;
    this.attemptsLeft = details.attemptsLeft ?? null;
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Converts an axios error, which holds the token and body, to an `ApiError`. */
export function convertRequestError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError('canceled');
  }
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) {
    return error;
  }
  if (!error.response) {
    return new ApiError('unreachable');
  }
  // A response without a code comes from a proxy, not from the API.
  const details = error.response.data ?? {};
  return new ApiError(details.code ?? 'service_unavailable', details);
}
