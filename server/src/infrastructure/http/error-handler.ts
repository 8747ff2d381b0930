import { ApiError, MAX_PAYLOAD_BYTES } from '@paraph/api-schema';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { convertToApiError } from '#infrastructure/errors';
import { RateLimitError } from '#infrastructure/rate-limiter';

/** Express and its body parser mark the errors that a malformed request causes with a 4xx `status`. */
const malformedRequestErrorSchema = z.object({ status: z.int().min(400).max(499) });

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const apiError = convertMalformedRequestError(error) ?? convertToApiError(error, logger);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (apiError instanceof RateLimitError)
      response.set('Retry-After', String(Math.ceil(apiError.retryAfterMs / 1000)));
    response.status(apiError.status).json(apiError.toBody());
  };
}

function convertMalformedRequestError(error: unknown): ApiError | undefined {
  const status = malformedRequestErrorSchema.safeParse(error).data?.status;
  if (status === undefined || error instanceof ApiError) return undefined;
  return status === 413
    ? new ApiError('payload_too_large', `A request can be up to ${MAX_PAYLOAD_BYTES / 1024} KB.`)
    : new ApiError('invalid_input', 'The request’s address or JSON body is malformed.');
}
