import { ApiError, type FieldErrors } from '@paraph/api-schema';
import type { Logger } from 'pino';
import type { z } from 'zod';

const MAX_FIELD_ERRORS = 20;

/** Validates a request or event payload, and throws `invalid_input` with the first problem of each field. */
export function parseInput<TInput>(schema: z.ZodType<TInput>, value: unknown): TInput {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues.slice(0, MAX_FIELD_ERRORS)) {
    fieldErrors[issue.path.join('.')] ??= issue.message;
  }
  const [firstMessage = 'Check what you entered.'] = Object.values(fieldErrors);
  throw new ApiError('invalid_input', firstMessage, fieldErrors);
}

/** Passes an `ApiError` through. Any other error is logged and replaced, so that its details stay on the server. */
export function convertToApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  logger.error({ err: error }, 'unexpected error');
  return new ApiError('internal_error', 'Something went wrong on the server. Try again in a moment.');
}
