import { setTimeout } from 'node:timers/promises';

import { ApiError, type Message, NetworkError } from '@paraph/api-schema';

import type { MemberActor } from '../../src/api-actors';

const RETRY_DELAY_MS = 250;

/** What the server has acknowledged. */
export class WriteLog {
  readonly messages: Message[] = [];
  readonly uploads: { uploader: MemberActor; attachmentId: string; content: Uint8Array }[] = [];
  readonly documents: { documentId: string; title: string; isSigned: boolean }[] = [];
  readonly decidedStepIds: string[] = [];
  /** Requests that ended with a 5xx status or without a response. */
  failureCount = 0;

  /** Repeats `sendRequest` after a network failure, a 429 or a 5xx status, as the app does. */
  async retryRequest<TResult>(sendRequest: () => Promise<TResult>): Promise<TResult> {
    for (;;) {
      try {
        return await sendRequest();
      } catch (error) {
        const isFailure = error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
        if (isFailure) this.failureCount += 1;
        else if (!hasStatus(error, 429)) throw error;
        await setTimeout(RETRY_DELAY_MS);
      }
    }
  }

  /** For a change of state, whose retry gets a 409 when only the response to an earlier attempt was lost. */
  async retryTransition(sendRequest: () => Promise<unknown>): Promise<void> {
    let attemptCount = 0;
    try {
      await this.retryRequest(() => {
        attemptCount += 1;
        return sendRequest();
      });
    } catch (error) {
      if (attemptCount === 1 || !hasStatus(error, 409)) throw error;
    }
  }
}

function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
