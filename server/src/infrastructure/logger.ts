import { type DestinationStream, type Logger, pino } from 'pino';

import type { Configuration } from '#configuration';

/** Writes one JSON object a line to `destination`, which defaults to standard output. */
export function createLogger(level: Configuration['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Omits the other properties, because pg puts row values in `detail` and body-parser puts the request in `body`. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
  };
}
