/** Returns `error`, its `cause`, the cause of that, and so on. */
export function listCauses(error: unknown): NodeJS.ErrnoException[] {
  return error instanceof Error ? [error, ...listCauses(error.cause)] : [];
}
