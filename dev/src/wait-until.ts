import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 120_000;

/** Polls `getResult` and returns its first result other than `false`. `condition` is for the timeout's message. */
export async function waitUntil<TResult>(
  condition: string,
  getResult: () => Promise<TResult | false>,
): Promise<TResult> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result !== false) return result;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`waiting until ${condition} exceeded TIMEOUT_MS ${TIMEOUT_MS}`);
}
