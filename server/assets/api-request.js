/** `message` is shown to the user. `status` is 0 when no response arrived. */
export class RequestError extends Error {
  /**
   * @param {string} message
   * @param {number} status
   * @param {Record<string, string>} fieldErrors
   */
  constructor(message, status, fieldErrors = {}) {
    super(message);
    this.status = status;
    this.fieldErrors = fieldErrors;
  }
}

/**
 * Rejects with `RequestError`.
 * @param {string} path
 * @param {object} body
 */
export async function postJson(path, body) {
  const options = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
  const response = await fetch(path, options).catch(() => {
    throw new RequestError('Can’t reach the server. Check your connection and try again.', 0);
  });
  if (response.ok) return;

  // A reverse proxy's error response is not JSON.
  const { error } = await response.json().catch(() => ({}));
  const message = error?.message ?? 'The server is not available right now. Try again in a moment.';
  throw new RequestError(message, response.status, error?.fieldErrors);
}
