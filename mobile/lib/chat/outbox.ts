import type { Message } from '@paraph/api-schema';

import type { ChatContext } from './chat-context';
import { deliverEntry, isPermanentRejection } from './outbox-delivery';
import type { OutboxEntry, OutgoingMessage } from './outbox-entry';
import { OutboxQueue } from './outbox-queue';
import type { CancelTimer } from './scheduling';
import type { Submission } from './submission';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface Attempt {
  idempotencyKey: string;
  abortController: AbortController;
}

/** Sends queued messages, one at a time per conversation. */
export class Outbox {
  private readonly context: ChatContext;
  private readonly queue: OutboxQueue;
  private readonly onDelivered: (message: Message) => void;
  /** Both maps are keyed by conversation id. */
  private readonly attempts = new Map<string, Attempt>();
  private readonly retryTimers = new Map<string, CancelTimer>();
  /** Additions are chained, so that a text never overtakes an earlier message whose files are being copied. */
  private lastAddition: Promise<unknown>;

  constructor(context: ChatContext, storedEntries: Promise<OutboxEntry[]>, onDelivered: (message: Message) => void) {
    this.context = context;
    this.queue = new OutboxQueue(context);
    this.onDelivered = onDelivered;
    this.lastAddition = storedEntries.then((entries) => {
      this.queue.restoreEntries(entries);
      this.flushEntries();
    });
    context.stopSignal.addEventListener('abort', () => {
      this.attempts.forEach(({ abortController }) => abortController.abort());
    });
  }

  /** Resolves once the message is stored in the outbox. When it could not be, rolls `submission` back and rejects. */
  async enqueueMessage(submission: Submission<OutgoingMessage>): Promise<void> {
    const addition = this.lastAddition.then(() => this.queue.addEntry(submission));
    this.lastAddition = addition.catch(() => submission.rollBack());
    const { conversationId } = await addition;
    void this.sendNextEntry(conversationId);
  }

  /** Starts sending in every conversation, without waiting for a backoff. */
  flushEntries(): void {
    for (const { conversationId } of this.queue.getEntries()) void this.sendNextEntry(conversationId);
  }

  retryEntry(idempotencyKey: string): void {
    this.queue.updateEntry(idempotencyKey, { errorMessage: null });
    this.flushEntries();
  }

  /** Also cancels the entry's upload. A message that has already reached the server stays sent. */
  removeEntry(idempotencyKey: string): void {
    this.queue.removeEntry(idempotencyKey);
    for (const attempt of this.attempts.values()) {
      if (attempt.idempotencyKey === idempotencyKey) attempt.abortController.abort();
    }
  }

  private async sendNextEntry(conversationId: string, failureCount = 0): Promise<void> {
    if (this.attempts.has(conversationId) || this.context.stopSignal.aborted) return;
    this.retryTimers.get(conversationId)?.();
    const entry = this.queue
      .getEntries()
      .find((candidate) => candidate.conversationId === conversationId && candidate.errorMessage === null);
    if (!entry) return;

    const abortController = new AbortController();
    this.attempts.set(conversationId, { idempotencyKey: entry.idempotencyKey, abortController });
    const outcome = await this.attemptDelivery(entry, abortController.signal);
    this.attempts.delete(conversationId);

    if (outcome === 'retry') this.scheduleRetry(conversationId, failureCount + 1);
    else void this.sendNextEntry(conversationId);
  }

  private async attemptDelivery(entry: OutboxEntry, signal: AbortSignal): Promise<'finished' | 'retry'> {
    try {
      this.onDelivered(await deliverEntry({ ...this.context, queue: this.queue, signal }, entry));
      this.queue.removeEntry(entry.idempotencyKey);
    } catch (error) {
      if (isPermanentRejection(error)) this.queue.updateEntry(entry.idempotencyKey, { errorMessage: error.message });
      else if (!signal.aborted) return 'retry';
    }
    return 'finished';
  }

  private scheduleRetry(conversationId: string, failureCount: number): void {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    const retrySending = (): void => void this.sendNextEntry(conversationId, failureCount);
    this.retryTimers.set(conversationId, this.context.clock.startTimer(retrySending, delayMs));
  }
}
