import pg from 'pg';
import { z } from 'zod';

import { FileOperationError } from './file-processing/file-operation';

/** These name a failure and hold no value. pg puts row values in `detail`, and body-parser the request in `body`. */
const LOGGED_PROPERTIES = ['code', 'status', 'responseCode', 'table', 'column', 'constraint', 'routine'];

/** SQLSTATE classes whose messages quote no value: connection, constraint, login, rollback, resources and shutdown. */
const VALUE_FREE_SQLSTATE_PATTERN = /^(08|23|25|28|3D|40|53|55|57|58)/;

/** Describes `error` for the log, without anything that a user or another server sent. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return serializeErrorWithoutMessage(error);
  return {
    ...serializeErrorWithoutMessage(error),
    message: canQuoteInput(error) ? undefined : error.message,
    // An error from a file worker has lost its class, so `canQuoteInput` cannot judge its message.
    cause: error.cause ? serializeErrorWithoutMessage(error.cause) : undefined,
  };
}

/** For code that handles the text of a message or a document, which any of its errors could quote. */
export function serializeErrorWithoutMessage(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    ...Object.fromEntries(Object.entries(error).filter(([name]) => LOGGED_PROPERTIES.includes(name))),
    reason: error instanceof FileOperationError ? error.reason : undefined,
    stack: getStackFrames(error),
  };
}

function canQuoteInput(error: Error): boolean {
  if (error instanceof pg.DatabaseError) return !VALUE_FREE_SQLSTATE_PATTERN.test(error.code ?? '');
  // An SMTP, IMAP or HTTP server's reply can repeat the subject, link or text that it rejects.
  const hasServerReply = 'response' in error || 'headers' in error;
  return hasServerReply || error instanceof SyntaxError || error instanceof z.ZodError;
}

function getStackFrames({ message, stack = '' }: Error): string | undefined {
  return stack
    .replace(message, '')
    .match(/^ +at .*$/gm)
    ?.join('\n');
}
