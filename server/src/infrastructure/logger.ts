import { type DestinationStream, type Logger, pino } from 'pino';

import type { Configuration } from '#configuration';

import { serializeError } from './serialize-error';

/** Writes one JSON object a line to `destination`, which defaults to standard output. Log an error as `{ err }`. */
export function createLogger(level: Configuration['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
