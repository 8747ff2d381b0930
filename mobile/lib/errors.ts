import { ApiError, NetworkError } from '@paraph/api-schema';

/**
 * What a screen does after a failed read:
 * - `offline`: keeps cached content; the read repeats on reconnect.
 * - `inaccessible`: hides cached content and offers a way back, because a retry cannot help.
 * - `retryable`: keeps cached content and offers Retry.
 */
export type FailureKind = 'offline' | 'inaccessible' | 'retryable';

const INACCESSIBLE_STATUSES = [400, 403, 404];

export function classifyFailure(error: unknown): FailureKind {
  if (error instanceof NetworkError) return 'offline';
  return error instanceof ApiError && INACCESSIBLE_STATUSES.includes(error.status) ? 'inaccessible' : 'retryable';
}

export function getErrorMessage(error: unknown): string {
  const hasUserMessage = error instanceof ApiError || error instanceof NetworkError;
  return hasUserMessage ? error.message : 'Something went wrong. Try again.';
}

/** The system evicts a picker's file when storage runs low. */
export function createMissingFileError(fileName: string): ApiError {
  return new ApiError('not_found', `${fileName} is no longer on this phone. Attach it again.`);
}

/** For background work whose failure loses nothing. */
export function ignoreError(): undefined {
  return undefined;
}
