/** Omits the message, because those of JSON.parse, zod, pg and the model server can quote a message or a document. */
export function redactError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    status: 'status' in error ? error.status : undefined,
    stack: error.stack
      ?.replace(error.message, '')
      .match(/^ +at .*$/gm)
      ?.join('\n'),
  };
}
